// Generated from server/openapi.json by `npm run generate`. Do not edit.
export interface paths {
    "/prices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Prices */
        get: operations["get_prices"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sparklines": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Sparklines */
        get: operations["get_sparklines"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/chart": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Chart
         * @description Return a token's candles in `currency`, or in the token `quotePriceId`.
         */
        get: operations["get_chart"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/stats": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Market Stats */
        get: operations["get_market_stats"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/quote": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Quote
         * @description Return the routes with the highest output net of gas for selling exactly `srcAmount`.
         */
        get: operations["get_quote"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/chain/balances": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Balances */
        get: operations["get_balances"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/chain/allowances": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Allowances */
        get: operations["get_allowances"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/chain/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Chain Account */
        get: operations["get_chain_account"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/chain/fee": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Fees */
        get: operations["get_fees"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/chain/estimate": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Estimate Gas
         * @description Simulate a transaction. A 422 says why it would fail.
         */
        post: operations["estimate_gas"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/chain/broadcast": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Broadcast Transaction
         * @description Idempotent. After a 409 or a 422 the transaction was not sent. After any other error the result is unknown.
         */
        post: operations["broadcast_transaction"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tx/{hash}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Transaction */
        get: operations["get_transaction"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/transfers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Transfers
         * @description List the incoming transfers of an address. The first request with a `subscriptionId` starts its history.
         */
        get: operations["list_transfers"];
        put?: never;
        post?: never;
        /**
         * Delete Transfers
         * @description End a subscription. The address and its transfers are deleted unless another device subscribes to them.
         */
        delete: operations["delete_transfers"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Notifications
         * @description Return this device's 100 oldest unacknowledged notifications.
         */
        get: operations["list_notifications"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/acknowledge": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Acknowledge Notifications */
        post: operations["acknowledge_notifications"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orders": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Orders
         * @description Return the user's open orders, then the most recently closed ones, 500 in all at most.
         */
        get: operations["list_orders"];
        put?: never;
        /**
         * Create Order
         * @description Accept a signed order. Sending the same order again returns the stored one.
         */
        post: operations["create_order"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orders/terms": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Order Terms
         * @description Return the smallest order that is accepted for selling `srcToken`.
         */
        get: operations["get_order_terms"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orders/{order_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /**
         * Cancel Order
         * @description Cancel off chain. Once the fill is signed the answer is 409, and the cancel applies if the fill fails.
         */
        delete: operations["cancel_order"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/alerts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Alerts */
        get: operations["list_alerts"];
        put?: never;
        /**
         * Create Alert
         * @description Create an alert. A target that the price has already reached is refused.
         */
        post: operations["create_alert"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/alerts/{alert_id}/rearm": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Rearm Alert */
        post: operations["rearm_alert"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/alerts/{alert_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete Alert */
        delete: operations["delete_alert"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/watchlist": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Watchlist */
        get: operations["get_watchlist"];
        /**
         * Update Watchlist
         * @description Merge this device's edits with those of the user's other devices.
         */
        put: operations["update_watchlist"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/redeem": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Redeem Code
         * @description Redeem a code. The redemption is pending until its payout is mined, which a `redemption` event reports.
         */
        post: operations["redeem_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/redemptions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Redemptions */
        get: operations["list_redemptions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Request Sign In Code
         * @description Mail a 6-digit code. The response is the same whether or not the address has a profile.
         */
        post: operations["request_sign_in_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Verify Sign In Code
         * @description Exchange a mailed code for this device's tokens. The first sign-in creates the profile.
         */
        post: operations["verify_sign_in_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/session": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Sign Out */
        delete: operations["sign_out"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Account */
        get: operations["get_account"];
        put?: never;
        post?: never;
        /** Delete Account */
        delete: operations["delete_account"];
        options?: never;
        head?: never;
        /** Update Account */
        patch: operations["update_account"];
        trace?: never;
    };
    "/account/notification-email": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Set Notification Email */
        put: operations["set_notification_email"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/crash-reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Crash Report */
        post: operations["create_crash_report"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Health */
        get: operations["get_health"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export interface webhooks {
    socketFrame: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Receive Socket Frame
         * @description A frame that the server sends over /ws.
         */
        post: operations["receive_socket_frame"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    socketMessage: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Send Socket Message
         * @description A message that the app sends over /ws.
         */
        post: operations["send_socket_message"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export interface components {
    schemas: {
        /**
         * AccountEvent
         * @description The profile changed.
         */
        AccountEvent: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "account";
        };
        /** AccountPublic */
        AccountPublic: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Displayname */
            displayName: string;
            currency: components["schemas"]["Currency"];
            /** Notificationsenabled */
            notificationsEnabled: boolean;
            /** Notificationemail */
            notificationEmail: string | null;
        };
        /**
         * AccountUpdate
         * @description An absent or null field keeps its value.
         */
        AccountUpdate: {
            /** Displayname */
            displayName?: string | null;
            currency?: components["schemas"]["Currency"] | null;
            /** Notificationsenabled */
            notificationsEnabled?: boolean | null;
        };
        /** AlertCreate */
        AlertCreate: {
            /** Priceid */
            priceId: string;
            direction: components["schemas"]["AlertDirection"];
            /** Target */
            target: number | string;
            currency: components["schemas"]["Currency"];
        };
        /**
         * AlertDirection
         * @enum {string}
         */
        AlertDirection: "above" | "below";
        /** AlertEvent */
        AlertEvent: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "alert";
            /**
             * Id
             * Format: uuid
             */
            id: string;
            status: components["schemas"]["AlertStatus"];
        };
        /** AlertPublic */
        AlertPublic: {
            /** Priceid */
            priceId: string;
            direction: components["schemas"]["AlertDirection"];
            /** Target */
            target: string;
            currency: components["schemas"]["Currency"];
            /**
             * Id
             * Format: uuid
             */
            id: string;
            status: components["schemas"]["AlertStatus"];
            /** Triggeredat */
            triggeredAt: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /**
         * AlertStatus
         * @description `DELETED` occurs only in events: the row of a deleted alert is removed.
         * @enum {string}
         */
        AlertStatus: "active" | "triggered" | "deleted";
        /**
         * Allowances
         * @description Base units by token address. A token whose contract did not answer is absent.
         */
        Allowances: {
            /** Blocknumber */
            blockNumber: number;
            /** Allowances */
            allowances: {
                [key: string]: string;
            };
        };
        /**
         * AuthenticateMessage
         * @description Selects the user whose events the socket receives. A null `token` selects none.
         */
        AuthenticateMessage: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "authenticate";
            /** Token */
            token: string | null;
        };
        /**
         * Balances
         * @description Base units by token address. A token whose contract did not answer is absent.
         */
        Balances: {
            /** Blocknumber */
            blockNumber: number;
            /** Balances */
            balances: {
                [key: string]: string;
            };
        };
        /** BroadcastRequest */
        BroadcastRequest: {
            /** Rawtransaction */
            rawTransaction: string;
        };
        /** BroadcastResult */
        BroadcastResult: {
            /** Hash */
            hash: string;
        };
        /** CandlePublic */
        CandlePublic: {
            /**
             * Time
             * @description The start of the candle in Unix seconds.
             */
            time: number;
            /** Open */
            open: number;
            /** High */
            high: number;
            /** Low */
            low: number;
            /** Close */
            close: number;
            /**
             * Volume
             * @description The value of the token's swaps, in the requested currency.
             */
            volume: number;
        };
        /** ChainAccount */
        ChainAccount: {
            /**
             * Accounttype
             * @enum {string}
             */
            accountType: "eoa" | "delegated" | "token" | "contract";
            nonces: components["schemas"]["Nonces"];
        };
        /** ChartPublic */
        ChartPublic: {
            interval: components["schemas"]["Interval"];
            /** Intervalseconds */
            intervalSeconds: number;
            /**
             * Intervals
             * @description The intervals that the range offers.
             */
            intervals: components["schemas"]["Interval"][];
            /**
             * Starttime
             * @description The start of the range's first candle. Earlier candles warm up indicators.
             */
            startTime: number;
            /**
             * Endtime
             * @description The time of the response.
             */
            endTime: number;
            /**
             * Candles
             * @description Oldest first. A period without a price has no candle.
             */
            candles: components["schemas"]["CandlePublic"][];
        };
        /**
         * ChartRange
         * @enum {string}
         */
        ChartRange: "1D" | "7D" | "30D" | "1Y";
        /**
         * CodeKind
         * @enum {string}
         */
        CodeKind: "gift" | "promo";
        /**
         * CrashReportCreate
         * @description The app removes addresses, amounts, keys and phrases before it sends a report.
         */
        CrashReportCreate: {
            /** Errorname */
            errorName: string;
            /** Message */
            message: string;
            /** Stack */
            stack: string;
            /** Componentstack */
            componentStack: string;
            /** Appversion */
            appVersion: string;
            /** Platform */
            platform: string;
            /** Osversion */
            osVersion: string;
            /** Devicemodel */
            deviceModel: string;
        };
        /**
         * Currency
         * @enum {string}
         */
        Currency: "USD" | "EUR" | "GBP";
        /** ErrorResponse */
        ErrorResponse: {
            /** Code */
            code: string;
            /** Message */
            message: string;
        };
        /** EstimateRequest */
        EstimateRequest: {
            /** From */
            from: string;
            /** To */
            to: string;
            /** Value */
            value: string;
            /** Data */
            data: string;
        };
        /** FeeCaps */
        FeeCaps: {
            /** Maxfeepergas */
            maxFeePerGas: string;
            /** Maxpriorityfeepergas */
            maxPriorityFeePerGas: string;
        };
        /** Fees */
        Fees: {
            /** Blocknumber */
            blockNumber: number;
            /** Basefeepergas */
            baseFeePerGas: string;
            slow: components["schemas"]["FeeCaps"];
            normal: components["schemas"]["FeeCaps"];
            fast: components["schemas"]["FeeCaps"];
        };
        /** GasEstimate */
        GasEstimate: {
            /** Gasestimate */
            gasEstimate: number;
        };
        /** HTTPValidationError */
        HTTPValidationError: {
            /** Detail */
            detail?: components["schemas"]["ValidationError"][];
        };
        /**
         * Health
         * @description `unavailable`: this process cannot serve. `degraded`: it can, but the worker needs the operator's attention.
         */
        Health: {
            /**
             * Status
             * @enum {string}
             */
            status: "ok" | "degraded" | "unavailable";
            /**
             * Database
             * @enum {string}
             */
            database: "ok" | "unavailable";
            /** Blocknumber */
            blockNumber: number | null;
            /** Blockageseconds */
            blockAgeSeconds: number | null;
            /** Failedstepcount */
            failedStepCount: number;
            worker: components["schemas"]["WorkerHealth"] | null;
        };
        /**
         * HeartbeatEvent
         * @description Sent every 15 seconds, because React Native does not report WebSocket pings to JavaScript.
         */
        HeartbeatEvent: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "heartbeat";
        };
        /**
         * IncomingTransferPublic
         * @description `hash` and `from` are null for ether that a contract sent, which leaves no log.
         */
        IncomingTransferPublic: {
            /** Id */
            id: string;
            /** Hash */
            hash: string | null;
            /** Tokenaddress */
            tokenAddress: string;
            /** From */
            from: string | null;
            /** Amount */
            amount: string;
            /** Blocknumber */
            blockNumber: number;
            /**
             * Minedat
             * Format: date-time
             */
            minedAt: string;
        };
        /**
         * Interval
         * @enum {string}
         */
        Interval: "5m" | "15m" | "30m" | "1h" | "4h" | "1d" | "1w";
        /**
         * MarketStatsPublic
         * @description A figure is null unless the token's history spans its period.
         */
        MarketStatsPublic: {
            /** High24H */
            high24h: number | null;
            /** Low24H */
            low24h: number | null;
            /** Volume24H */
            volume24h: number | null;
            /** High30D */
            high30d: number | null;
            /** Low30D */
            low30d: number | null;
            /**
             * Liquidity
             * @description The value that the token's pools pay out within 2% of their prices.
             */
            liquidity: number | null;
        };
        /**
         * Nonces
         * @description The next unused nonce. `finalized` is null while the node has no state for its finalized block.
         */
        Nonces: {
            /** Latest */
            latest: number;
            /** Pending */
            pending: number;
            /** Finalized */
            finalized: number | null;
        };
        /** NotificationAcknowledgement */
        NotificationAcknowledgement: {
            /** Ids */
            ids: string[];
        };
        /**
         * NotificationEmailUpdate
         * @description `email` must be the sign-in address. Null disables email notifications and erases the address.
         */
        NotificationEmailUpdate: {
            /** Email */
            email: string | null;
        };
        /** NotificationEvent */
        NotificationEvent: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            kind: components["schemas"]["NotificationKind"];
            /** Title */
            title: string;
            /** Body */
            body: string;
            /** Tokenaddress */
            tokenAddress: string;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "notification";
        };
        /**
         * NotificationKind
         * @description Selects the screen that the app opens when the notification is pressed.
         * @enum {string}
         */
        NotificationKind: "alert" | "order" | "redemption";
        /** NotificationPublic */
        NotificationPublic: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            kind: components["schemas"]["NotificationKind"];
            /** Title */
            title: string;
            /** Body */
            body: string;
            /** Tokenaddress */
            tokenAddress: string;
        };
        /** OrderCreate */
        OrderCreate: {
            /** Maker */
            maker: string;
            /**
             * Srctoken
             * @description An ERC-20 token. Ether is wrapped before it is sold.
             */
            srcToken: string;
            /** Dsttoken */
            dstToken: string;
            /** Srcamount */
            srcAmount: string;
            /**
             * Targetrate
             * @description Base units of dstToken per base unit of srcToken, times 10^36.
             */
            targetRate: string;
            /**
             * Nonce
             * @description A random 128-bit value.
             */
            nonce: string;
            /**
             * Expiresat
             * Format: date-time
             * @description Signed as Unix seconds.
             */
            expiresAt: string;
            /**
             * Signature
             * @description The maker's 65-byte EIP-712 signature.
             */
            signature: string;
        };
        /**
         * OrderEvent
         * @description An order was created, or its status or the reason for it changed.
         */
        OrderEvent: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "order";
            /**
             * Id
             * Format: uuid
             */
            id: string;
            status: components["schemas"]["OrderStatus"];
            /** Filltx */
            fillTx: string | null;
        };
        /** OrderPublic */
        OrderPublic: {
            /** Maker */
            maker: string;
            /**
             * Srctoken
             * @description An ERC-20 token. Ether is wrapped before it is sold.
             */
            srcToken: string;
            /** Dsttoken */
            dstToken: string;
            /** Srcamount */
            srcAmount: string;
            /**
             * Targetrate
             * @description Base units of dstToken per base unit of srcToken, times 10^36.
             */
            targetRate: string;
            /**
             * Nonce
             * @description A random 128-bit value.
             */
            nonce: string;
            /**
             * Expiresat
             * Format: date-time
             * @description Signed as Unix seconds.
             */
            expiresAt: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Feebps
             * @default 10
             */
            feeBps: number;
            status: components["schemas"]["OrderStatus"];
            statusReason: components["schemas"]["StatusReason"] | null;
            /**
             * Iscancelrequested
             * @description A cancel came after the fill was signed, and applies if it fails.
             */
            isCancelRequested: boolean;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Touchedat
             * @description When the mid rate first reached the target.
             */
            touchedAt: string | null;
            /** Filltx */
            fillTx: string | null;
            /** Fillblocknumber */
            fillBlockNumber: number | null;
            /** Filledat */
            filledAt: string | null;
            /**
             * Dstamount
             * @description What the maker received, after the fee.
             */
            dstAmount: string | null;
            /** Feeamount */
            feeAmount: string | null;
        };
        /**
         * OrderStatus
         * @enum {string}
         */
        OrderStatus: "open" | "filled" | "cancelled" | "expired" | "invalid";
        /** OrderTerms */
        OrderTerms: {
            /** Minvalueusd */
            minValueUsd: number;
            /** Minsrcamount */
            minSrcAmount: string;
        };
        /** PriceEvent */
        PriceEvent: {
            /** Priceid */
            priceId: string;
            /**
             * Price
             * @description Null while no pool of the token has the minimum liquidity.
             */
            price: number | null;
            /**
             * Change24H
             * @description In percent. Null without a price from 24 hours ago.
             */
            change24H: number | null;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "price";
            currency: components["schemas"]["Currency"];
        };
        /** PricePublic */
        PricePublic: {
            /** Priceid */
            priceId: string;
            /**
             * Price
             * @description Null while no pool of the token has the minimum liquidity.
             */
            price: number | null;
            /**
             * Change24H
             * @description In percent. Null without a price from 24 hours ago.
             */
            change24h: number | null;
        };
        /** PricesPublic */
        PricesPublic: {
            currency: components["schemas"]["Currency"];
            /** Blocknumber */
            blockNumber: number;
            /** Prices */
            prices: components["schemas"]["PricePublic"][];
        };
        /** Quote */
        Quote: {
            /** Srctoken */
            srcToken: string;
            /** Dsttoken */
            dstToken: string;
            /** Srcamount */
            srcAmount: string;
            /** Dstamount */
            dstAmount: string;
            /**
             * Routes
             * @description No two routes share a pool. Empty between ether and WETH.
             */
            routes: components["schemas"]["QuoteRoute"][];
            /**
             * Priceimpactbps
             * @description Output lost against the market rate, not counting pool fees.
             */
            priceImpactBps: number;
            /** Gasestimate */
            gasEstimate: number;
            /** Blocknumber */
            blockNumber: number;
        };
        /**
         * QuoteHop
         * @description A swap in one pool. Pools hold WETH in place of ether.
         */
        QuoteHop: {
            /**
             * Protocol
             * @enum {string}
             */
            protocol: "v2" | "v3";
            /** Srctoken */
            srcToken: string;
            /** Dsttoken */
            dstToken: string;
            /**
             * Fee
             * @description The pool's fee in millionths of the input.
             */
            fee: number;
        };
        /** QuoteRoute */
        QuoteRoute: {
            /** Srcamount */
            srcAmount: string;
            /** Dstamount */
            dstAmount: string;
            /** Hops */
            hops: components["schemas"]["QuoteHop"][];
        };
        /** ReceiptPublic */
        ReceiptPublic: {
            /** Blocknumber */
            blockNumber: number;
            /**
             * Minedat
             * Format: date-time
             */
            minedAt: string;
            /** Isfinalized */
            isFinalized: boolean;
            /** Gasused */
            gasUsed: number;
            /** Feewei */
            feeWei: string;
            /** Transfers */
            transfers: components["schemas"]["ReceiptTransfer"][];
            /** Wrappedwei */
            wrappedWei: string;
            /** Unwrappedwei */
            unwrappedWei: string;
            failure: components["schemas"]["ErrorResponse"] | null;
        };
        /** ReceiptTransfer */
        ReceiptTransfer: {
            /** Tokenaddress */
            tokenAddress: string;
            /** From */
            from: string;
            /** To */
            to: string;
            /** Amount */
            amount: string;
        };
        /**
         * RedemptionCreate
         * @description Letter case, spaces and dashes in `code` are ignored. `address` receives the payout.
         */
        RedemptionCreate: {
            /** Code */
            code: string;
            /** Address */
            address: string;
        };
        /** RedemptionEvent */
        RedemptionEvent: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "redemption";
            /**
             * Id
             * Format: uuid
             */
            id: string;
            status: components["schemas"]["RedemptionStatus"];
            /** Txhash */
            txHash: string | null;
        };
        /** RedemptionPublic */
        RedemptionPublic: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            kind: components["schemas"]["CodeKind"];
            /** Codesuffix */
            codeSuffix: string;
            /** Address */
            address: string;
            /** Tokenaddress */
            tokenAddress: string;
            /** Amount */
            amount: string;
            status: components["schemas"]["RedemptionStatus"];
            /** Txhash */
            txHash: string | null;
            /** Stipendwei */
            stipendWei: string | null;
            /** Stipendtxhash */
            stipendTxHash: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /**
         * RedemptionStatus
         * @enum {string}
         */
        RedemptionStatus: "pending" | "paid" | "failed";
        /**
         * ResyncEvent
         * @description Events may have been lost, so the client must refetch.
         */
        ResyncEvent: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "resync";
        };
        /**
         * SessionEvent
         * @description Answers an `authenticate` message.
         */
        SessionEvent: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "session";
            /** Isauthenticated */
            isAuthenticated: boolean;
        };
        /** SessionPublic */
        SessionPublic: {
            /** Sessiontoken */
            sessionToken: string;
            /** Pushtoken */
            pushToken: string;
            account: components["schemas"]["AccountPublic"];
        };
        /**
         * SessionRevokedEvent
         * @description A device signed out. `sessionId` is null when the account was deleted, which revokes every session.
         */
        SessionRevokedEvent: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "sessionRevoked";
            /** Sessionid */
            sessionId: string | null;
        };
        /** SignInCodeRequest */
        SignInCodeRequest: {
            /** Email */
            email: string;
        };
        /**
         * SignInRequest
         * @description `currency` applies only when the sign-in creates the profile.
         */
        SignInRequest: {
            /** Email */
            email: string;
            /** Code */
            code: string;
            /** @default USD */
            currency: components["schemas"]["Currency"];
        };
        /** SocketEvent */
        SocketEvent: components["schemas"]["PriceEvent"] | components["schemas"]["TransactionEvent"] | components["schemas"]["TransferEvent"] | components["schemas"]["SessionEvent"] | components["schemas"]["ResyncEvent"] | components["schemas"]["HeartbeatEvent"] | components["schemas"]["OrderEvent"] | components["schemas"]["AlertEvent"] | components["schemas"]["NotificationEvent"] | components["schemas"]["RedemptionEvent"] | components["schemas"]["WatchlistEvent"] | components["schemas"]["AccountEvent"] | components["schemas"]["SessionRevokedEvent"];
        /** SparklinesPublic */
        SparklinesPublic: {
            currency: components["schemas"]["Currency"];
            /**
             * Sparklines
             * @description The closes of the last 24 full hours by price id, oldest first. An hour without a price is null.
             */
            sparklines: {
                [key: string]: (number | null)[];
            };
        };
        /**
         * StatusReason
         * @enum {string}
         */
        StatusReason: "fill_pending" | "fill_failed" | "allowance_reset" | "gas_reserve" | "insufficient_balance" | "insufficient_allowance" | "repeated_failures" | "nonce_used" | "cancelled_by_operator";
        /**
         * SubscribeMessage
         * @description Replaces the socket's previous subscription.
         */
        SubscribeMessage: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "subscribe";
            currency: components["schemas"]["Currency"];
            /**
             * Transactionhashes
             * @default []
             */
            transactionHashes: string[];
            /**
             * Subscriptionids
             * @default []
             */
            subscriptionIds: string[];
        };
        /**
         * TransactionEvent
         * @description A subscribed transaction was mined. `blockNumber` is null if a reorganization removed it.
         */
        TransactionEvent: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "transaction";
            /** Hash */
            hash: string;
            /** Blocknumber */
            blockNumber: number | null;
        };
        /**
         * TransactionPublic
         * @description `confirmed` means status 1 in the receipt. A token transfer succeeded only if `transfers` lists it.
         */
        TransactionPublic: {
            /** Hash */
            hash: string;
            /**
             * Status
             * @enum {string}
             */
            status: "unknown" | "pending" | "confirmed" | "failed";
            receipt: components["schemas"]["ReceiptPublic"] | null;
        };
        /**
         * TransferEvent
         * @description The incoming transfers of a subscribed address changed.
         */
        TransferEvent: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "transfer";
            /** Address */
            address: string;
        };
        /**
         * TransferPage
         * @description Replaces the client's transfers from `fromBlock` on. `nextFromBlock` repeats the blocks that may reorganize.
         */
        TransferPage: {
            /**
             * Trackedsince
             * Format: date-time
             */
            trackedSince: string;
            /** Transfers */
            transfers: components["schemas"]["IncomingTransferPublic"][];
            /** Nextfromblock */
            nextFromBlock: number;
            /** Hasmore */
            hasMore: boolean;
        };
        /** ValidationError */
        ValidationError: {
            /** Location */
            loc: (string | number)[];
            /** Message */
            msg: string;
            /** Error Type */
            type: string;
            /** Input */
            input?: unknown;
            /** Context */
            ctx?: Record<string, never>;
        };
        /**
         * WatchlistEvent
         * @description The watchlist changed.
         */
        WatchlistEvent: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "watchlist";
        };
        /** WatchlistPublic */
        WatchlistPublic: {
            /** Tokenaddresses */
            tokenAddresses: string[];
        };
        /**
         * WatchlistUpdate
         * @description `baseTokenAddresses` is the list that this device last received; the difference between the two is its edits.
         *
         *     A device that gets no response repeats the update with the same `updateId`.
         */
        WatchlistUpdate: {
            /**
             * Updateid
             * Format: uuid
             */
            updateId?: string;
            /** Tokenaddresses */
            tokenAddresses: string[];
            /** Basetokenaddresses */
            baseTokenAddresses: string[];
        };
        /** WorkerHealth */
        WorkerHealth: {
            /** Lastrunat */
            lastRunAt: string | null;
            /** Failedstepcount */
            failedStepCount: number;
            /** Stucktransactioncount */
            stuckTransactionCount: number;
            /** Lowbalancekeys */
            lowBalanceKeys: string[];
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    get_prices: {
        parameters: {
            query?: {
                currency?: components["schemas"]["Currency"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PricesPublic"];
                };
            };
            /** @description An error, with a message for the user */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description An error, with a message for the user */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_sparklines: {
        parameters: {
            query?: {
                currency?: components["schemas"]["Currency"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SparklinesPublic"];
                };
            };
            /** @description An error, with a message for the user */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description An error, with a message for the user */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_chart: {
        parameters: {
            query: {
                priceId: string;
                range: components["schemas"]["ChartRange"];
                interval?: components["schemas"]["Interval"] | null;
                quotePriceId?: string | null;
                currency?: components["schemas"]["Currency"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChartPublic"];
                };
            };
            /** @description An error, with a message for the user */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description An error, with a message for the user */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_market_stats: {
        parameters: {
            query: {
                priceId: string;
                currency?: components["schemas"]["Currency"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MarketStatsPublic"];
                };
            };
            /** @description An error, with a message for the user */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description An error, with a message for the user */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_quote: {
        parameters: {
            query: {
                srcToken: string;
                dstToken: string;
                srcAmount: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Quote"];
                };
            };
            /** @description An error, with a message for the user */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description An error, with a message for the user */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_balances: {
        parameters: {
            query: {
                address: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Balances"];
                };
            };
            /** @description An error, with a message for the user */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description An error, with a message for the user */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_allowances: {
        parameters: {
            query: {
                owner: string;
                spender: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Allowances"];
                };
            };
            /** @description An error, with a message for the user */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description An error, with a message for the user */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_chain_account: {
        parameters: {
            query: {
                address: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChainAccount"];
                };
            };
            /** @description An error, with a message for the user */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description An error, with a message for the user */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_fees: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Fees"];
                };
            };
            /** @description An error, with a message for the user */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description An error, with a message for the user */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    estimate_gas: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EstimateRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GasEstimate"];
                };
            };
            /** @description An error, with a message for the user */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description An error, with a message for the user */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    broadcast_transaction: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BroadcastRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BroadcastResult"];
                };
            };
            /** @description An error, with a message for the user */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description An error, with a message for the user */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_transaction: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                hash: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TransactionPublic"];
                };
            };
            /** @description An error, with a message for the user */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description An error, with a message for the user */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_transfers: {
        parameters: {
            query: {
                address: string;
                subscriptionId: string;
                fromBlock?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TransferPage"];
                };
            };
            /** @description An error, with a message for the user */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description An error, with a message for the user */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_transfers: {
        parameters: {
            query: {
                address: string;
                subscriptionId: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description An error, with a message for the user */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description An error, with a message for the user */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_notifications: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotificationPublic"][];
                };
            };
            /** @description An error, with a message for the user */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description An error, with a message for the user */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    acknowledge_notifications: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NotificationAcknowledgement"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description An error, with a message for the user */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description An error, with a message for the user */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_orders: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderPublic"][];
                };
            };
            /** @description An error, with a message for the user */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description An error, with a message for the user */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_order: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OrderCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderPublic"];
                };
            };
            /** @description An error, with a message for the user */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description An error, with a message for the user */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_order_terms: {
        parameters: {
            query: {
                srcToken: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderTerms"];
                };
            };
            /** @description An error, with a message for the user */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description An error, with a message for the user */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    cancel_order: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                order_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderPublic"];
                };
            };
            /** @description An error, with a message for the user */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description An error, with a message for the user */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_alerts: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AlertPublic"][];
                };
            };
            /** @description An error, with a message for the user */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description An error, with a message for the user */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_alert: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AlertCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AlertPublic"];
                };
            };
            /** @description An error, with a message for the user */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description An error, with a message for the user */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    rearm_alert: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                alert_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AlertPublic"];
                };
            };
            /** @description An error, with a message for the user */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description An error, with a message for the user */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_alert: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                alert_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description An error, with a message for the user */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description An error, with a message for the user */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_watchlist: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WatchlistPublic"];
                };
            };
            /** @description An error, with a message for the user */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description An error, with a message for the user */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_watchlist: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["WatchlistUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WatchlistPublic"];
                };
            };
            /** @description An error, with a message for the user */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description An error, with a message for the user */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    redeem_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RedemptionCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RedemptionPublic"];
                };
            };
            /** @description An error, with a message for the user */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description An error, with a message for the user */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_redemptions: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RedemptionPublic"][];
                };
            };
            /** @description An error, with a message for the user */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description An error, with a message for the user */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    request_sign_in_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInCodeRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description An error, with a message for the user */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description An error, with a message for the user */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    verify_sign_in_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionPublic"];
                };
            };
            /** @description An error, with a message for the user */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description An error, with a message for the user */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sign_out: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description An error, with a message for the user */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description An error, with a message for the user */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccountPublic"];
                };
            };
            /** @description An error, with a message for the user */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description An error, with a message for the user */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description An error, with a message for the user */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description An error, with a message for the user */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AccountUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccountPublic"];
                };
            };
            /** @description An error, with a message for the user */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description An error, with a message for the user */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    set_notification_email: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NotificationEmailUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccountPublic"];
                };
            };
            /** @description An error, with a message for the user */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description An error, with a message for the user */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_crash_report: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CrashReportCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description An error, with a message for the user */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description An error, with a message for the user */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_health: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"] | components["schemas"]["ErrorResponse"];
                };
            };
            /** @description An error, with a message for the user */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description An error, with a message for the user */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    receive_socket_frame: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SocketEvent"][];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": unknown;
                };
            };
            /** @description Validation Error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HTTPValidationError"];
                };
            };
        };
    };
    send_socket_message: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SubscribeMessage"] | components["schemas"]["AuthenticateMessage"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": unknown;
                };
            };
            /** @description Validation Error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HTTPValidationError"];
                };
            };
        };
    };
}

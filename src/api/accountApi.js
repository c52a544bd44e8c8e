/** @typedef {import('./schema').components['schemas']} Schemas */

function createBearerConfig(token) {
  return { headers: { Authorization: `Bearer ${token}` } };
}

/** Sign-in, and the records of a profile other than its orders. */
export function createAccountApi({ guest, authenticated }) {
  return {
    /** @type {(email: Schemas['SignInCodeRequest']['email']) => Promise<void>} */
    requestSignInCode: email => guest.post('/auth/code', { email }),

    /** @type {(request: Schemas['SignInRequest']) => Promise<Schemas['SessionPublic']>} */
    verifySignInCode: request => guest.post('/auth/verify', request),

    /** @type {(sessionToken: Schemas['SessionPublic']['sessionToken']) => Promise<void>} */
    revokeSession: sessionToken => authenticated.delete('/auth/session', createBearerConfig(sessionToken)),

    /** @type {() => Promise<Schemas['AccountPublic']>} */
    fetchAccount: () => authenticated.get('/account'),

    /** @type {(changes: Schemas['AccountUpdate']) => Promise<Schemas['AccountPublic']>} */
    updateAccount: changes => authenticated.patch('/account', changes),

    /** @type {(email: Schemas['NotificationEmailUpdate']['email']) => Promise<Schemas['AccountPublic']>} */
    setNotificationEmail: email => authenticated.put('/account/notification-email', { email }),

    /** @type {() => Promise<void>} */
    deleteAccount: () => authenticated.delete('/account'),

    /** @type {() => Promise<Schemas['WatchlistPublic']>} */
    fetchWatchlist: () => authenticated.get('/watchlist'),

    /** @type {(update: Schemas['WatchlistUpdate']) => Promise<Schemas['WatchlistPublic']>} */
    updateWatchlist: update => authenticated.put('/watchlist', update),

    /** @type {() => Promise<Schemas['AlertPublic'][]>} */
    fetchAlerts: () => authenticated.get('/alerts'),

    /** @type {(alert: Schemas['AlertCreate']) => Promise<Schemas['AlertPublic']>} */
    createAlert: alert => authenticated.post('/alerts', alert),

    /** @type {(alertId: Schemas['AlertPublic']['id']) => Promise<Schemas['AlertPublic']>} */
    rearmAlert: alertId => authenticated.post(`/alerts/${alertId}/rearm`),

    /** @type {(alertId: Schemas['AlertPublic']['id']) => Promise<void>} */
    deleteAlert: alertId => authenticated.delete(`/alerts/${alertId}`),

    /** @type {() => Promise<Schemas['RedemptionPublic'][]>} */
    fetchRedemptions: () => authenticated.get('/redemptions'),

    /** @type {(code: string, address: string) => Promise<Schemas['RedemptionPublic']>} */
    redeemCode: (code, address) => authenticated.post('/redeem', { code, address }),

    /** @type {(pushToken: string) => Promise<Schemas['NotificationPublic'][]>} */
    fetchNotifications: pushToken => guest.get('/notifications', createBearerConfig(pushToken)),

    /** @type {(pushToken: string, ids: Schemas['NotificationAcknowledgement']['ids']) => Promise<void>} */
    acknowledgeNotifications: (pushToken, ids) =>
      guest.post('/notifications/acknowledge', { ids }, createBearerConfig(pushToken)),
  };
}

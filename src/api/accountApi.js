/** @typedef {import('./schema').components['schemas']} Schemas */

function createBearerConfig(token) {
  return { headers: { Authorization: `Bearer ${token}` } };
}

/** Sign-in, and the records of a profile other than its orders. */
export function createAccountApi({ guest, authenticated }) {
  return {
    requestSignInCode: email => guest.post('/auth/code', { email }),
    /** @returns {Promise<Schemas['SessionPublic']>} */
    verifySignInCode: ({ email, code, currency }) => guest.post('/auth/verify', { email, code, currency }),
    revokeSession: sessionToken => authenticated.delete('/auth/session', createBearerConfig(sessionToken)),

    /** @returns {Promise<Schemas['AccountPublic']>} */
    fetchAccount: () => authenticated.get('/account'),
    /** @param {Schemas['AccountUpdate']} changes */
    updateAccount: changes => authenticated.patch('/account', changes),
    setNotificationEmail: email => authenticated.put('/account/notification-email', { email }),
    deleteAccount: () => authenticated.delete('/account'),

    /** @returns {Promise<Schemas['WatchlistPublic']>} */
    fetchWatchlist: () => authenticated.get('/watchlist'),
    /** @param {Schemas['WatchlistUpdate']} update */
    updateWatchlist: update => authenticated.put('/watchlist', update),

    /** @returns {Promise<Schemas['AlertPublic'][]>} */
    fetchAlerts: () => authenticated.get('/alerts'),
    /** @param {Schemas['AlertCreate']} alert */
    createAlert: alert => authenticated.post('/alerts', alert),
    rearmAlert: alertId => authenticated.post(`/alerts/${alertId}/rearm`),
    deleteAlert: alertId => authenticated.delete(`/alerts/${alertId}`),

    /** @returns {Promise<Schemas['RedemptionPublic'][]>} */
    fetchRedemptions: () => authenticated.get('/redemptions'),
    /** @returns {Promise<Schemas['RedemptionPublic']>} */
    redeemCode: (code, address) => authenticated.post('/redeem', { code, address }),

    /** @returns {Promise<Schemas['NotificationPublic'][]>} */
    fetchNotifications: pushToken => guest.get('/notifications', createBearerConfig(pushToken)),
    acknowledgeNotifications: (pushToken, ids) =>
      guest.post('/notifications/acknowledge', { ids }, createBearerConfig(pushToken)),
  };
}

/** Starts the key of each query whose data must not outlive the session. */
export const ACCOUNT_QUERY_KEY = 'account';

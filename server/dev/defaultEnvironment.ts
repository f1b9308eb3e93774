export const DEFAULT_ENVIRONMENT = {
  DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/whichbox_dev',
  HASH_SECRET: 'public-hash-secret-for-development-only',
  TRUSTED_PROXY_COUNT: '0',
  LOG_LEVEL: 'warn',
  // Every simulated device signs in from the same address.
  SIGN_IN_LIMIT_PER_ADDRESS: '1000000',
};

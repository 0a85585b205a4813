/** The development server makes this account a member. */
export const DEMO_EMAIL = 'demo@example.com';

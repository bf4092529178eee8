export const DEMO_EMAIL = 'demo@daymark.test';
export const DEMO_DISPLAY_NAME = 'Demo Traveller';

export { AuthLayout as default, AUTH_ROUTER_SETTINGS as unstable_settings } from '../../features/auth/auth-layout';

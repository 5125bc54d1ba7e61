export { RedeemCodeScreen as default } from '../../features/auth/redeem-code-screen';

export { ClientLinkOffer } from './ClientLinkOffer';

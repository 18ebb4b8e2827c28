export { AppointmentOffers } from './AppointmentOffers';

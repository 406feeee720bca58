export { printTickets } from './tickets';

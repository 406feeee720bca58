export { BasketNews as WithdrawnNotice } from './BasketNews';

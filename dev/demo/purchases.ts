import type { Purchase } from './demo';

const bought = (type: string, merchant: string, items: Record<string, number>): Purchase => ({
  type,
  merchant,
  items: Object.fromEntries(Object.entries(items).map(([name, price]) => [name, price.toFixed(2)])),
});

export const flight = (route: string, fare: number) =>
  bought('Flights', 'China Eastern', { [route]: fare, 'Airport fee': 50, 'Fuel surcharge': 40 });
export const train = (route: string, fare: number) => bought('Train', 'China Railway', { [route]: fare });
export const taxi = (fare: number, merchant = 'Dazhong Taxi') => bought('Taxi', merchant, { 'Metered fare': fare });
export const hotel = (merchant: string, price: number) => bought('Hotel', merchant, { 'Room with breakfast': price });
export const meal = (merchant: string, price: number) => bought('Meals', merchant, { 'Set meal': price, Tea: 8 });
export const banquet = (merchant: string, price: number) =>
  bought('Client meals', merchant, { 'Dinner menu': price, Drinks: 168 });
export const supplies = (item: string, price: number) => bought('Office supplies', '晨光文具', { [item]: price });
export const gifts = (item: string, price: number) => bought('Gifts', 'West Lake Tea House', { [item]: price });
export const course = (name: string, fee: number) => bought('Training', 'Pudong Skills Centre', { [name]: fee });
export const phoneBill = (price: number) => bought('Phone', 'China Mobile', { 'Monthly plan': price });

export const inCurrency = (currency: string, purchase: Purchase): Purchase => ({ ...purchase, currency });
export const because = (overReason: string, purchase: Purchase): Purchase => ({ ...purchase, line: { overReason } });

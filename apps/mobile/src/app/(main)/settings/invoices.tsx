export { InvoiceDetailsScreen as default } from '@/features/companies/invoice-details-screen';

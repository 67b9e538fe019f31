// Drives any running server over HTTP. The tests, the demo and the benchmark all set their scenes with it.
export * from './advances';
export * from './claims';
export * from './company';
export * from './crm';
export * from './invoices';
export * from './mail-server';
export * from './pdf';
export * from './person';
export * from './trips';
export * from './stream';
export * from './scratch-database';

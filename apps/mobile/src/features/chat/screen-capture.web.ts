// A page has no say over screenshots.
export { asyncNoop as allowScreenshots, asyncNoop as blockScreenshots } from 'es-toolkit';

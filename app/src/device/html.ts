export { html, type Html } from '@butcher/core/rules/html';

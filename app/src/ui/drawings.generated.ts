export { DRAWINGS } from '@butcher/core/look/drawings.generated';

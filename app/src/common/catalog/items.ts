export { drawingOf } from '@butcher/core/look/drawings';
export { itemsOf, type Item } from '@butcher/core/rules/items';

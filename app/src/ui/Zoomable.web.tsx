// A browser zooms the whole page at a pinch.
export { Fragment as Zoomable } from 'react';

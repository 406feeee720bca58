import { defineConfig } from '@playwright/test';
import journeys from './playwright.config.ts';

/** Journeys that give the docs a figure. They are slow, and no part of `npm test`. */
export default defineConfig(journeys, { testMatch: '*.measure.ts' });

import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import Mustache from 'mustache';
import type { TrackingView } from './tracking-view.ts';

function readPageFile(fileName: string): string {
  return readFileSync(path.join(import.meta.dirname, 'page', fileName), 'utf8');
}

const template = readPageFile('page.mustache');
const illustration = readPageFile('illustration.mustache');
const styles = readPageFile('styles.css') + readPageFile('illustration.css');
const script = readPageFile('refresh.js');

/** The page runs only its own script, and contacts only this server. */
export const TRACKING_PAGE_POLICY = [
  "default-src 'none'",
  `script-src 'sha256-${hash('sha256', script, 'base64')}'`,
  "style-src 'unsafe-inline'",
  "connect-src 'self'",
  'img-src data:',
  "frame-ancestors 'none'",
].join('; ');

/** Without a view, the page says that the link is no longer available. Mustache escapes the view's text. */
export function renderTrackingPage(view: TrackingView | undefined): string {
  return Mustache.render(template, { view, styles, script }, { illustration });
}

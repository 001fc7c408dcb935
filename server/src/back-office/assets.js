import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';

const PUBLIC_DIRECTORY = fileURLToPath(new URL('public', import.meta.url));
const LOGO_DIRECTORY = fileURLToPath(new URL('../../assets', import.meta.url));
const FONT_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve('@fontsource-variable/roboto'),
);

/** Serves the styles, scripts, logo and font of the server-rendered pages. Mount at `/assets`. */
export function createAssetsRouter() {
  return Router()
    .use('/roboto', express.static(FONT_DIRECTORY, { maxAge: '7d' }))
    .use(express.static(PUBLIC_DIRECTORY))
    .use(express.static(LOGO_DIRECTORY));
}

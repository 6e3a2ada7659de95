import { Router } from 'express';
import { selectRows } from '../database/connection.js';

export function createHealthRouter() {
  return Router().get('/health', async (request, response) => {
    await selectRows('SELECT 1');
    response.json({ status: 'ok' });
  });
}

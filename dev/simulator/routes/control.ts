import express, { Router } from 'express';
import { z } from 'zod';
import { ACTIONS } from '../actions';
import type { SimulatorContext } from '../context';
import { loadFieldOptions } from '../defineAction';

const SHOWN_MESSAGE_COUNT = 12;

/** The API behind the control page. Tests run actions through it too. */
export function createControlRouter(context: SimulatorContext): Router {
  const actions = new Map(Object.entries(ACTIONS));

  return Router()
    .use(express.json({ limit: '1mb' }))
    .get('/actions', (_request, response) => {
      const forms = [...actions].flatMap(([name, { form, input }]) =>
        form ? [{ name, ...form, schema: z.toJSONSchema(input, { io: 'input' }) }] : [],
      );
      response.json(forms);
    })
    .get('/state', async ({ query }, response) => {
      const fieldOptions = await loadFieldOptions(context, String(query.expertId ?? ''));
      response.json({
        fieldOptions,
        sentMessages: context.sentMessages.slice(-SHOWN_MESSAGE_COUNT).reverse(),
      });
    })
    .post('/actions/:name', async ({ params, body }, response) => {
      const action = actions.get(params.name);
      if (!action) throw new Error(`Action ${params.name} does not exist.`);
      response.json((await action.run(context, body)) ?? null);
    });
}

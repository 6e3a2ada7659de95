import { redactError } from './redactError';

it('removes the message, including lines that resemble stack frames', () => {
  const { message, stack } = redactError(new TypeError('mara@example.com\n    at Mara Voss (171 bpm)'));

  expect(message).toBe('TypeError');
  expect(stack).not.toMatch(/mara|bpm/i);
});

it('keeps the stack frames', () => {
  const error = new Error('Invalid state');
  error.stack = 'Error: Invalid state\n    at bookClass (address at index.android.bundle:1:5120)';

  expect(redactError(error).stack).toBe('Error\n    at bookClass (address at index.android.bundle:1:5120)');
});

it('reports the status and code of an API error', () => {
  const error = Object.assign(new Error('Class is full'), {
    name: 'ApiError',
    status: 409,
    code: 'class_full',
  });

  expect(redactError(error).message).toBe('ApiError status=409 code=class_full');
});

it('drops attributes that are not allow-listed', () => {
  expect(redactError(new Error(), { method: 'PUT', weightKg: 72 }).message).toBe('Error method=PUT');
});

it('removes ids and the query from a path', () => {
  const path = '/results/0b9f6c1e-52a4-4f0b-9c57-3d1c2e8a7b60?q=Mara';

  expect(redactError(new Error(), { path }).message).toBe('Error path=/results/:id');
});

it.each(['Mara Voss', null, undefined])('reports the thrown value %j as NonError', (value) => {
  expect(redactError(value).message).toBe('NonError');
});

import { afterAll, expect, test } from 'vitest';

import { createTestDatabase } from '@avdar/dev/testing/testDatabase';

const { query, queryAsBackoffice, drop } = await createTestDatabase();
afterAll(drop);

test.each([
  'SELECT token_hash FROM sessions',
  'SELECT code_hash FROM sign_in_codes',
  'SELECT access_token FROM gateway_tokens',
  'SELECT callback_token FROM invoices',
  'SELECT phone FROM users',
  'SELECT code FROM cart_codes',
  "SELECT issue_cart_code('owner')",
  "INSERT INTO cart_codes (code, owner_key) VALUES ('1', 'owner')",
  'UPDATE carts SET version = 0',
  'UPDATE cart_entries SET qty = 1',
  'DELETE FROM cart_lines',
  'UPDATE stock SET reserved_qty = 0',
  "INSERT INTO stock (product_id, location_id, qty, reserved_qty) VALUES ('A', 'warehouse', 1, 1)",
  'DELETE FROM stock',
  'DELETE FROM products',
  'UPDATE users SET points_balance = 1',
  "INSERT INTO points_entries (user_id, delta, reason) VALUES (gen_random_uuid(), 1, 'earn')",
  'DELETE FROM points_entries',
  'UPDATE orders SET points_earned = 1',
  'UPDATE refunds SET amount = 1',
  "SELECT record_payment(1, 'payment', 1)",
])('the backoffice role cannot run %s', async statement => {
  await expect(queryAsBackoffice(statement)).rejects.toThrow(
    'permission denied',
  );
});

test('no view gives the role a table of tokens or codes', async () => {
  const views = await query(`
    SELECT view_name FROM information_schema.view_table_usage
    WHERE table_name IN ('sessions', 'sign_in_codes', 'cart_codes', 'gateway_tokens', 'invoices')
      AND has_any_column_privilege('backoffice', view_name::text, 'SELECT')`);
  expect(views).toEqual([]);
});

test("every function with its owner's privileges fixes its search path", async () => {
  const functions = await query(`
    SELECT proname FROM pg_proc
    WHERE pronamespace = 'public'::regnamespace AND prosecdef
      AND (proconfig @> ARRAY['search_path=public, pg_temp']) IS NOT TRUE`);
  expect(functions).toEqual([]);
});

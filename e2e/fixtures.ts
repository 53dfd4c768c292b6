export const LEASE_TEXT =
  'This lease is for Flat 4 at $1,450 a month. It renews for twelve months unless notice is given ninety days prior. Tenant bears all repairs under $300.';

-- A subscription outlives its account, so that another account can restore it
-- and a refund stays known. Without user_id it says nothing about a learner.
CREATE TABLE subscriptions (
  store TEXT NOT NULL,
  id TEXT NOT NULL,
  user_id TEXT REFERENCES users (id) ON DELETE SET NULL,
  -- The time of the latest purchase whose account token named a user.
  owner_purchased_at INTEGER,
  -- The subscription that this one replaces, which may not have a row yet.
  previous_id TEXT,
  PRIMARY KEY (store, id)
) STRICT;
CREATE INDEX subscriptions_by_user ON subscriptions (user_id) WHERE user_id IS NOT NULL;
CREATE INDEX subscriptions_by_previous_id ON subscriptions (previous_id, store);

-- reported_at and renewal_reported_at are the store's times of the stored values.
CREATE TABLE subscription_transactions (
  store TEXT NOT NULL,
  subscription_id TEXT NOT NULL,
  id TEXT NOT NULL,
  product_id TEXT NOT NULL,
  purchased_at INTEGER NOT NULL,
  expires_at INTEGER NOT NULL,
  refunded_at INTEGER,
  reported_at INTEGER NOT NULL,
  renewal_state TEXT NOT NULL DEFAULT 'normal',
  will_renew INTEGER NOT NULL DEFAULT 1,
  grace_until INTEGER,
  renewal_reported_at INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (store, subscription_id, id),
  FOREIGN KEY (store, subscription_id) REFERENCES subscriptions (store, id)
) STRICT;

ALTER TABLE "rate_limit_counters" SET UNLOGGED;
--> statement-breakpoint
CREATE FUNCTION "refuse_ledger_change"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'wallet_transactions is append-only, received %', TG_OP;
END
$$;

ALTER TABLE "rate_limit_counters" SET UNLOGGED;
--> statement-breakpoint
CREATE FUNCTION "refuse_ledger_change"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'wallet_transactions is append-only, received %', TG_OP;
END
$$;
--> statement-breakpoint
CREATE TRIGGER "wallet_transactions_append_only"
BEFORE DELETE OR TRUNCATE OR UPDATE OF "id", "company_id", "type", "amount_cents", "top_up_id", "bank_entry_id", "created_at"
ON "wallet_transactions" FOR EACH STATEMENT EXECUTE FUNCTION "refuse_ledger_change"();
--> statement-breakpoint
-- The Inbox reads from indexes alone, which is fast only for rows that a vacuum has visited.
ALTER TABLE "invoices" SET (autovacuum_vacuum_scale_factor = 0.01, autovacuum_vacuum_insert_scale_factor = 0.01);

CREATE TYPE "public"."company_status" AS ENUM('pending_registration', 'active', 'suspended', 'closed');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('owner', 'operator', 'processor');--> statement-breakpoint
CREATE TYPE "public"."delivery_status" AS ENUM('stored', 'failed', 'oversized');--> statement-breakpoint
CREATE TYPE "public"."document_type" AS ENUM('invoice', 'credit_note', 'unparseable', 'oversized');--> statement-breakpoint
CREATE TYPE "public"."payment_disabled_reason" AS ENUM('unreadable', 'self_billing', 'credit_note', 'amount_not_positive', 'direct_debit', 'paid_by_card', 'paid_in_cash', 'iban_missing', 'iban_invalid', 'currency_not_eur');--> statement-breakpoint
CREATE TYPE "public"."payment_status" AS ENUM('unpaid', 'paid');--> statement-breakpoint
CREATE TYPE "public"."unparseable_reason" AS ENUM('malformed', 'dtd_not_allowed', 'too_deep', 'too_many_elements', 'not_ubl', 'unsupported_document_type', 'processing_failed');--> statement-breakpoint
CREATE TYPE "public"."validation" AS ENUM('valid', 'warnings', 'invalid');--> statement-breakpoint
CREATE TYPE "public"."invite_role" AS ENUM('operator', 'processor');--> statement-breakpoint
CREATE TYPE "public"."invite_status" AS ENUM('pending', 'accepted', 'revoked');--> statement-breakpoint
CREATE TYPE "public"."push_platform" AS ENUM('ios', 'android');--> statement-breakpoint
CREATE TYPE "public"."auth_provider" AS ENUM('email', 'apple', 'google');--> statement-breakpoint
CREATE TYPE "public"."email_code_purpose" AS ENUM('sign_in', 'add_email', 'company_ownership');--> statement-breakpoint
CREATE TYPE "public"."language" AS ENUM('sk', 'en');--> statement-breakpoint
CREATE TYPE "public"."camt_message_type" AS ENUM('camt.052', 'camt.053', 'camt.054');--> statement-breakpoint
CREATE TYPE "public"."claim_reason" AS ENUM('reported_by_user', 'closing_refund', 'reversal', 'no_reference', 'no_matching_symbol', 'company_closed', 'not_in_crediting_feed', 'possible_duplicate');--> statement-breakpoint
CREATE TYPE "public"."claim_status" AS ENUM('open', 'resolved');--> statement-breakpoint
CREATE TYPE "public"."top_up_status" AS ENUM('awaiting', 'credited', 'cancelled', 'expired');--> statement-breakpoint
CREATE TYPE "public"."wallet_transaction_type" AS ENUM('topup', 'fee', 'refund', 'adjustment');--> statement-breakpoint
CREATE TABLE "administrator_actions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"command" text NOT NULL,
	"parameters" jsonb NOT NULL,
	"reason" text NOT NULL,
	"system_user_name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "job_pool_heartbeats" (
	"pool_id" text PRIMARY KEY NOT NULL,
	"recorded_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"hit_count" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_nonces" (
	"nonce" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"ico" text NOT NULL,
	"dic" text NOT NULL,
	"peppol_id" text NOT NULL,
	"status" "company_status" DEFAULT 'pending_registration' NOT NULL,
	"wallet_balance_cents" bigint DEFAULT 0 NOT NULL,
	"fee_cents" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"registrant_id" uuid,
	"review_requested_at" timestamp (3) with time zone,
	"activation_key" uuid,
	"activation_requested_at" timestamp (3) with time zone,
	"closed_at" timestamp (3) with time zone,
	"anonymized_at" timestamp (3) with time zone,
	CONSTRAINT "companies_ico_format" CHECK ("companies"."ico" ~ '^[0-9]{8}$'),
	CONSTRAINT "companies_dic_format" CHECK ("companies"."dic" ~ '^[0-9]{10}$'),
	CONSTRAINT "companies_peppol_id_matches_dic" CHECK ("companies"."peppol_id" = '0245:' || "companies"."dic"),
	CONSTRAINT "companies_balance_not_negative" CHECK ("companies"."wallet_balance_cents" >= 0),
	CONSTRAINT "companies_fee_not_negative" CHECK ("companies"."fee_cents" >= 0)
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"role" "role" NOT NULL,
	"notifications_enabled" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "memberships_user_company_unique" UNIQUE("user_id","company_id")
);
--> statement-breakpoint
CREATE TABLE "participants" (
	"peppol_id" text PRIMARY KEY NOT NULL,
	"is_listed" boolean NOT NULL,
	"is_receiving" boolean DEFAULT false NOT NULL,
	"legal_name" text,
	"official_email" text,
	"encrypted_webhook_secret" text
);
--> statement-breakpoint
CREATE TABLE "company_polls" (
	"company_id" uuid PRIMARY KEY NOT NULL,
	"polled_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "open_deliveries" (
	"company_id" uuid NOT NULL,
	"document_id" text NOT NULL,
	"sender_peppol_id" text NOT NULL,
	"status" "delivery_status" NOT NULL,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"processing_failure_count" integer DEFAULT 0 NOT NULL,
	"next_attempt_at" timestamp (3) with time zone,
	"last_error" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "open_deliveries_company_id_document_id_pk" PRIMARY KEY("company_id","document_id")
);
--> statement-breakpoint
CREATE TABLE "invoices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"fee_charged" boolean DEFAULT false NOT NULL,
	"peppol_message_id" text NOT NULL,
	"sender_peppol_id" text NOT NULL,
	"payload_sha256" text,
	"content_sha256" text,
	"delivery_key" text NOT NULL,
	"duplicate_key" text,
	"xml_path" text,
	"pdf_path" text,
	"document_type" "document_type" NOT NULL,
	"type_code" text,
	"supplier_name" text,
	"supplier_vat" text,
	"supplier_ico" text,
	"number" text,
	"issue_date" date,
	"due_date" date,
	"currency" text,
	"total_cents" bigint,
	"payable_cents" bigint,
	"payee_name" text,
	"iban" text,
	"variable_symbol" text,
	"specific_symbol" text,
	"constant_symbol" text,
	"payment_reference" text,
	"payment_disabled_reason" "payment_disabled_reason",
	"referenced_invoices" jsonb NOT NULL,
	"vat_subtotals" jsonb NOT NULL,
	"attachments" jsonb NOT NULL,
	"search_text" text NOT NULL,
	"is_correction" boolean NOT NULL,
	"validation" "validation" NOT NULL,
	"findings" jsonb NOT NULL,
	"rule_release" text,
	"unparseable_reason" "unparseable_reason",
	"is_payment_tracked" boolean NOT NULL,
	"payment_group_id" uuid NOT NULL,
	"payment_status" "payment_status" DEFAULT 'unpaid' NOT NULL,
	"payment_status_changed_at" timestamp (3) with time zone,
	"paid_at" timestamp (3) with time zone,
	"paid_by" uuid,
	"payment_started_at" timestamp (3) with time zone,
	"payment_started_by" uuid,
	CONSTRAINT "invoices_delivery_unique" UNIQUE("company_id","delivery_key"),
	CONSTRAINT "invoices_paid_at" CHECK (("invoices"."payment_status" = 'paid') = ("invoices"."paid_at" is not null)),
	CONSTRAINT "invoices_xml_path" CHECK (("invoices"."document_type" = 'oversized') = ("invoices"."xml_path" is null))
);
--> statement-breakpoint
CREATE TABLE "payment_reminders" (
	"company_id" uuid NOT NULL,
	"local_date" date NOT NULL,
	CONSTRAINT "payment_reminders_company_id_local_date_pk" PRIMARY KEY("company_id","local_date")
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"email" text NOT NULL,
	"role" "invite_role" NOT NULL,
	"code" text NOT NULL,
	"status" "invite_status" DEFAULT 'pending' NOT NULL,
	"invited_by" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invites_email_code_unique" UNIQUE("email","code")
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"push_token" text NOT NULL,
	"platform" "push_platform" NOT NULL,
	"registered_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "devices_sessionId_unique" UNIQUE("session_id"),
	CONSTRAINT "devices_pushToken_unique" UNIQUE("push_token")
);
--> statement-breakpoint
CREATE TABLE "apple_tokens" (
	"id" uuid PRIMARY KEY NOT NULL,
	"identity_id" uuid,
	"client_id" text NOT NULL,
	"encrypted_refresh_token" text NOT NULL,
	CONSTRAINT "apple_tokens_identityId_clientId_unique" UNIQUE("identity_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "email_codes" (
	"email" text NOT NULL,
	"purpose" "email_code_purpose" NOT NULL,
	"subject" text NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"failed_attempt_count" integer DEFAULT 0 NOT NULL,
	"locked_until" timestamp (3) with time zone,
	CONSTRAINT "email_codes_email_purpose_subject_pk" PRIMARY KEY("email","purpose","subject")
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"predecessor_hash" text,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"identity_id" uuid,
	"last_used_token_hash" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "user_emails" (
	"email" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"verified_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "user_identities" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"provider" "auth_provider" NOT NULL,
	"subject" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "user_identities_provider_subject_unique" UNIQUE("provider","subject")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"auth_provider" "auth_provider" NOT NULL,
	"language" "language" NOT NULL,
	"active_company_id" uuid,
	"invoice_notifications_enabled" boolean DEFAULT true NOT NULL,
	"reminder_notifications_enabled" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "bank_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"deduplication_key" text NOT NULL,
	"reference" text,
	"message_type" "camt_message_type" NOT NULL,
	"amount_cents" bigint NOT NULL,
	"variable_symbol" text,
	"is_reversal" boolean NOT NULL,
	"booked_on" date NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "bank_entries_deduplication_key_unique" UNIQUE("deduplication_key"),
	CONSTRAINT "bank_entries_amount_positive" CHECK ("bank_entries"."amount_cents" > 0)
);
--> statement-breakpoint
CREATE TABLE "claims" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reason" "claim_reason" NOT NULL,
	"status" "claim_status" DEFAULT 'open' NOT NULL,
	"company_id" uuid,
	"top_up_id" uuid,
	"bank_entry_id" uuid,
	"paid_on" date NOT NULL,
	"amount_cents" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"resolved_at" timestamp (3) with time zone,
	CONSTRAINT "claims_bank_entry_unique" UNIQUE("bank_entry_id"),
	CONSTRAINT "claims_amount_positive" CHECK ("claims"."amount_cents" > 0),
	CONSTRAINT "claims_resolved_at" CHECK (("claims"."status" = 'resolved') = ("claims"."resolved_at" is not null))
);
--> statement-breakpoint
CREATE TABLE "top_ups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"amount_cents" bigint NOT NULL,
	"variable_symbol" text NOT NULL,
	"status" "top_up_status" DEFAULT 'awaiting' NOT NULL,
	"idempotency_key" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"credited_at" timestamp (3) with time zone,
	CONSTRAINT "top_ups_variable_symbol_unique" UNIQUE("variable_symbol"),
	CONSTRAINT "top_ups_idempotency_key_unique" UNIQUE("company_id","idempotency_key"),
	CONSTRAINT "top_ups_amount_range" CHECK ("top_ups"."amount_cents" between 1000 and 100000 and "top_ups"."amount_cents" % 100 = 0),
	CONSTRAINT "top_ups_variable_symbol_format" CHECK ("top_ups"."variable_symbol" ~ '^[1-9][0-9]{9}$'),
	CONSTRAINT "top_ups_credited_at" CHECK (("top_ups"."status" = 'credited') = ("top_ups"."credited_at" is not null))
);
--> statement-breakpoint
CREATE TABLE "wallet_transactions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"type" "wallet_transaction_type" NOT NULL,
	"amount_cents" bigint NOT NULL,
	"invoice_id" uuid,
	"top_up_id" uuid,
	"bank_entry_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "wallet_transactions_one_fee_per_invoice" UNIQUE("invoice_id"),
	CONSTRAINT "wallet_transactions_one_credit_per_bank_entry" UNIQUE("bank_entry_id"),
	CONSTRAINT "wallet_transactions_amount_sign" CHECK (case "wallet_transactions"."type" when 'topup' then "wallet_transactions"."amount_cents" > 0 when 'fee' then "wallet_transactions"."amount_cents" <= 0
        when 'refund' then "wallet_transactions"."amount_cents" < 0 else "wallet_transactions"."amount_cents" <> 0 end),
	CONSTRAINT "wallet_transactions_credit_has_entry" CHECK (("wallet_transactions"."type" = 'topup') = ("wallet_transactions"."bank_entry_id" is not null)),
	CONSTRAINT "wallet_transactions_invoice_on_fee" CHECK ("wallet_transactions"."invoice_id" is null or "wallet_transactions"."type" = 'fee')
);
--> statement-breakpoint
ALTER TABLE "companies" ADD CONSTRAINT "companies_registrant_id_users_id_fk" FOREIGN KEY ("registrant_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "company_polls" ADD CONSTRAINT "company_polls_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "open_deliveries" ADD CONSTRAINT "open_deliveries_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_paid_by_users_id_fk" FOREIGN KEY ("paid_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_payment_started_by_users_id_fk" FOREIGN KEY ("payment_started_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_reminders" ADD CONSTRAINT "payment_reminders_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_invited_by_users_id_fk" FOREIGN KEY ("invited_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "apple_tokens" ADD CONSTRAINT "apple_tokens_identity_id_user_identities_id_fk" FOREIGN KEY ("identity_id") REFERENCES "public"."user_identities"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_identity_id_user_identities_id_fk" FOREIGN KEY ("identity_id") REFERENCES "public"."user_identities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_emails" ADD CONSTRAINT "user_emails_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_identities" ADD CONSTRAINT "user_identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_top_up_id_top_ups_id_fk" FOREIGN KEY ("top_up_id") REFERENCES "public"."top_ups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_bank_entry_id_bank_entries_id_fk" FOREIGN KEY ("bank_entry_id") REFERENCES "public"."bank_entries"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "top_ups" ADD CONSTRAINT "top_ups_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallet_transactions" ADD CONSTRAINT "wallet_transactions_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallet_transactions" ADD CONSTRAINT "wallet_transactions_invoice_id_invoices_id_fk" FOREIGN KEY ("invoice_id") REFERENCES "public"."invoices"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallet_transactions" ADD CONSTRAINT "wallet_transactions_top_up_id_top_ups_id_fk" FOREIGN KEY ("top_up_id") REFERENCES "public"."top_ups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallet_transactions" ADD CONSTRAINT "wallet_transactions_bank_entry_id_bank_entries_id_fk" FOREIGN KEY ("bank_entry_id") REFERENCES "public"."bank_entries"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "companies_peppol_id_index" ON "companies" USING btree ("peppol_id");--> statement-breakpoint
CREATE INDEX "companies_registrant_id_index" ON "companies" USING btree ("registrant_id");--> statement-breakpoint
CREATE UNIQUE INDEX "companies_registered_peppol_id_unique" ON "companies" USING btree ("peppol_id") WHERE "companies"."status" in ('active', 'suspended');--> statement-breakpoint
CREATE INDEX "memberships_company_id_index" ON "memberships" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "invoices_list_index" ON "invoices" USING btree ("company_id","received_at","id");--> statement-breakpoint
CREATE INDEX "invoices_uncharged_index" ON "invoices" USING btree ("company_id","received_at","id") WHERE not "invoices"."fee_charged";--> statement-breakpoint
CREATE INDEX "invoices_unpaid_index" ON "invoices" USING btree ("company_id","received_at","id","due_date") WHERE "invoices"."fee_charged" and "invoices"."is_payment_tracked" and "invoices"."payment_status" = 'unpaid';--> statement-breakpoint
CREATE INDEX "invoices_paid_index" ON "invoices" USING btree ("company_id","received_at","id") WHERE "invoices"."fee_charged" and "invoices"."payment_status" = 'paid';--> statement-breakpoint
CREATE INDEX "invoices_search_index" ON "invoices" USING btree ("company_id","received_at","id","payment_status","is_payment_tracked","due_date","search_text") WHERE "invoices"."fee_charged";--> statement-breakpoint
CREATE INDEX "invoices_totals_index" ON "invoices" USING btree ("company_id","currency","due_date","payable_cents") WHERE "invoices"."fee_charged" and "invoices"."is_payment_tracked" and "invoices"."payment_status" = 'unpaid' and "invoices"."payment_group_id" = "invoices"."id";--> statement-breakpoint
CREATE INDEX "invoices_duplicate_index" ON "invoices" USING btree ("company_id","duplicate_key");--> statement-breakpoint
CREATE INDEX "invoices_supplier_index" ON "invoices" USING btree ("company_id","sender_peppol_id","received_at","id");--> statement-breakpoint
CREATE INDEX "invoices_paid_supplier_index" ON "invoices" USING btree ("company_id","sender_peppol_id","received_at","id") WHERE "invoices"."fee_charged" and "invoices"."payment_status" = 'paid' and "invoices"."iban" is not null;--> statement-breakpoint
CREATE INDEX "invoices_paid_account_index" ON "invoices" USING btree ("company_id",("sender_peppol_id" || ' ' || "iban"),"received_at","id") WHERE "invoices"."fee_charged" and "invoices"."payment_status" = 'paid';--> statement-breakpoint
CREATE INDEX "invoices_correction_index" ON "invoices" USING btree ("company_id","sender_peppol_id") WHERE "invoices"."is_correction";--> statement-breakpoint
CREATE INDEX "invoices_paid_by_index" ON "invoices" USING btree ("paid_by") WHERE "invoices"."paid_by" is not null;--> statement-breakpoint
CREATE INDEX "invoices_payment_started_by_index" ON "invoices" USING btree ("payment_started_by") WHERE "invoices"."payment_started_by" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "invites_pending_unique" ON "invites" USING btree ("company_id","email") WHERE "invites"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "invites_company_id_index" ON "invites" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "invites_invited_by_index" ON "invites" USING btree ("invited_by");--> statement-breakpoint
CREATE INDEX "devices_user_id_index" ON "devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "refresh_tokens_session_id_index" ON "refresh_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "refresh_tokens_expires_at_index" ON "refresh_tokens" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_identity_id_index" ON "sessions" USING btree ("identity_id");--> statement-breakpoint
CREATE INDEX "user_emails_user_id_index" ON "user_emails" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "user_identities_user_id_index" ON "user_identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "bank_entries_variable_symbol_index" ON "bank_entries" USING btree ("variable_symbol");--> statement-breakpoint
CREATE INDEX "claims_top_up_index" ON "claims" USING btree ("top_up_id");--> statement-breakpoint
CREATE UNIQUE INDEX "claims_one_open_per_top_up" ON "claims" USING btree ("top_up_id") WHERE "claims"."status" = 'open';--> statement-breakpoint
CREATE INDEX "top_ups_awaiting_index" ON "top_ups" USING btree ("expires_at") WHERE "top_ups"."status" = 'awaiting';--> statement-breakpoint
CREATE INDEX "wallet_transactions_company_index" ON "wallet_transactions" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "wallet_transactions_top_up_index" ON "wallet_transactions" USING btree ("top_up_id") WHERE "wallet_transactions"."top_up_id" is not null;
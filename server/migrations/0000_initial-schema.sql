CREATE TYPE "public"."company_status" AS ENUM('pending_registration', 'active', 'suspended', 'closed');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('owner', 'operator', 'processor');--> statement-breakpoint
CREATE TYPE "public"."document_type" AS ENUM('invoice', 'credit_note', 'unparseable', 'oversized');--> statement-breakpoint
CREATE TYPE "public"."payment_disabled_reason" AS ENUM('unreadable', 'self_billing', 'credit_note', 'amount_not_positive', 'direct_debit', 'paid_by_card', 'paid_in_cash', 'iban_missing', 'iban_invalid', 'currency_not_eur');--> statement-breakpoint
CREATE TYPE "public"."payment_status" AS ENUM('unpaid', 'paid');--> statement-breakpoint
CREATE TYPE "public"."unparseable_reason" AS ENUM('malformed', 'dtd_not_allowed', 'too_deep', 'too_many_elements', 'not_ubl', 'unsupported_document_type', 'processing_failed');--> statement-breakpoint
CREATE TYPE "public"."validation" AS ENUM('valid', 'warnings', 'invalid');--> statement-breakpoint
CREATE TYPE "public"."auth_provider" AS ENUM('email', 'apple', 'google');--> statement-breakpoint
CREATE TYPE "public"."language" AS ENUM('sk', 'en');--> statement-breakpoint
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
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "user_emails" (
	"email" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"verified_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"auth_provider" "auth_provider" NOT NULL,
	"language" "language" NOT NULL,
	"invoice_notifications_enabled" boolean DEFAULT true NOT NULL,
	"reminder_notifications_enabled" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_paid_by_users_id_fk" FOREIGN KEY ("paid_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_payment_started_by_users_id_fk" FOREIGN KEY ("payment_started_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_reminders" ADD CONSTRAINT "payment_reminders_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_emails" ADD CONSTRAINT "user_emails_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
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
CREATE INDEX "invoices_paid_account_index" ON "invoices" USING btree ("company_id","sender_peppol_id","iban","received_at","id") WHERE "invoices"."fee_charged" and "invoices"."payment_status" = 'paid';--> statement-breakpoint
CREATE INDEX "invoices_correction_index" ON "invoices" USING btree ("company_id","sender_peppol_id") WHERE "invoices"."is_correction";--> statement-breakpoint
CREATE INDEX "invoices_paid_by_index" ON "invoices" USING btree ("paid_by") WHERE "invoices"."paid_by" is not null;--> statement-breakpoint
CREATE INDEX "invoices_payment_started_by_index" ON "invoices" USING btree ("payment_started_by") WHERE "invoices"."payment_started_by" is not null;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "user_emails_user_id_index" ON "user_emails" USING btree ("user_id");
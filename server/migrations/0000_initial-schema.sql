CREATE TYPE "public"."company_status" AS ENUM('pending_registration', 'active', 'suspended', 'closed');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('owner', 'operator', 'processor');--> statement-breakpoint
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
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_emails" ADD CONSTRAINT "user_emails_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "companies_registered_peppol_id_unique" ON "companies" USING btree ("peppol_id") WHERE "companies"."status" in ('active', 'suspended');--> statement-breakpoint
CREATE INDEX "memberships_company_id_index" ON "memberships" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "user_emails_user_id_index" ON "user_emails" USING btree ("user_id");
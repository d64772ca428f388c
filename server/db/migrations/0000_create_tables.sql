CREATE TYPE "public"."country_code" AS ENUM('SA', 'AE', 'KW', 'QA', 'BH', 'OM');--> statement-breakpoint
CREATE TYPE "public"."entry_status" AS ENUM('pending', 'approved', 'rejected');--> statement-breakpoint
CREATE TABLE "entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"tribe_id" text NOT NULL,
	"date" date NOT NULL,
	"family_names" text NOT NULL,
	"city" text NOT NULL,
	"phone_e164" text NOT NULL,
	"phone_hash" text NOT NULL,
	"idempotency_key" text NOT NULL,
	"status" "entry_status" DEFAULT 'pending' NOT NULL,
	"submitted_at" timestamp with time zone NOT NULL,
	"approved_by" text,
	"approved_at" timestamp with time zone,
	"rejected_by" text,
	"rejected_at" timestamp with time zone,
	"reject_reason" text,
	CONSTRAINT "entries_approval" CHECK (status <> 'approved' OR (approved_by, approved_at) IS NOT NULL),
	CONSTRAINT "entries_rejection" CHECK (status <> 'rejected' OR (rejected_by, rejected_at, reject_reason) IS NOT NULL)
);
--> statement-breakpoint
CREATE TABLE "otp_codes" (
	"phone_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempts_left" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "quota_uses" (
	"reservation_id" uuid NOT NULL,
	"key_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "quota_uses_reservation_id_key_hash_pk" PRIMARY KEY("reservation_id","key_hash")
);
--> statement-breakpoint
CREATE TABLE "reviewer_sessions" (
	"id" text PRIMARY KEY NOT NULL,
	"data" jsonb NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reviewers" (
	"username" text PRIMARY KEY NOT NULL,
	"password_hash" text
);
--> statement-breakpoint
CREATE TABLE "tribes" (
	"id" text PRIMARY KEY NOT NULL,
	"country_code" "country_code" NOT NULL,
	"name_ar" text NOT NULL,
	"name_en" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_tribe_id_tribes_id_fk" FOREIGN KEY ("tribe_id") REFERENCES "public"."tribes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_approved_by_reviewers_username_fk" FOREIGN KEY ("approved_by") REFERENCES "public"."reviewers"("username") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_rejected_by_reviewers_username_fk" FOREIGN KEY ("rejected_by") REFERENCES "public"."reviewers"("username") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "entries_one_pending" ON "entries" USING btree ("phone_hash","date") WHERE status = 'pending';--> statement-breakpoint
CREATE UNIQUE INDEX "entries_idempotency" ON "entries" USING btree ("phone_hash","idempotency_key");--> statement-breakpoint
CREATE INDEX "entries_calendar" ON "entries" USING btree ("tribe_id","date","id","family_names","city") WHERE status = 'approved';--> statement-breakpoint
CREATE INDEX "entries_pending" ON "entries" USING btree ("submitted_at") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "entries_approved" ON "entries" USING btree ("approved_at") WHERE status = 'approved';--> statement-breakpoint
CREATE INDEX "entries_rejected" ON "entries" USING btree ("rejected_at") WHERE status = 'rejected';--> statement-breakpoint
CREATE INDEX "quota_uses_key" ON "quota_uses" USING btree ("key_hash","expires_at");--> statement-breakpoint
CREATE UNIQUE INDEX "tribes_name_ar" ON "tribes" USING btree ("country_code","name_ar");--> statement-breakpoint
CREATE UNIQUE INDEX "tribes_name_en" ON "tribes" USING btree ("country_code",lower(name_en));
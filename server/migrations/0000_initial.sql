CREATE TABLE "sessions" (
	"token_hash" "bytea" PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "sign_in_codes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"email_hash" "bytea" NOT NULL,
	"code_hash" "bytea" NOT NULL,
	"failed_attempt_count" integer DEFAULT 0 NOT NULL,
	"is_used" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "check_in_streaks" (
	"user_id" uuid NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	CONSTRAINT "check_in_streaks_user_id_end_date_pk" PRIMARY KEY("user_id","end_date")
);
--> statement-breakpoint
CREATE TABLE "check_in_weeks" (
	"user_id" uuid NOT NULL,
	"start_date" date NOT NULL,
	"check_ins" "bytea" NOT NULL,
	"check_in_count" smallint NOT NULL,
	CONSTRAINT "check_in_weeks_user_id_start_date_pk" PRIMARY KEY("user_id","start_date")
);
--> statement-breakpoint
CREATE TABLE "chat_exchanges" (
	"user_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"id" uuid NOT NULL,
	"content" "bytea" NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "chat_exchanges_user_id_number_pk" PRIMARY KEY("user_id","number"),
	CONSTRAINT "chat_exchanges_user_id_id_unique" UNIQUE("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "memory_notes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"summary" "bytea" NOT NULL,
	"last_exchange_number" integer NOT NULL,
	"revision" integer NOT NULL,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "model_call_counts" (
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"call_count" integer NOT NULL,
	CONSTRAINT "model_call_counts_user_id_date_pk" PRIMARY KEY("user_id","date")
);
--> statement-breakpoint
CREATE TABLE "daily_logs" (
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"logs" "bytea" NOT NULL,
	CONSTRAINT "daily_logs_user_id_date_pk" PRIMARY KEY("user_id","date")
);
--> statement-breakpoint
CREATE TABLE "entitlement_periods" (
	"user_id" uuid NOT NULL,
	"starts_at" timestamp with time zone NOT NULL,
	"ends_at" timestamp with time zone NOT NULL,
	CONSTRAINT "entitlement_periods_user_id_starts_at_pk" PRIMARY KEY("user_id","starts_at")
);
--> statement-breakpoint
CREATE TABLE "entitlements" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"product_id" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"checked_at" timestamp with time zone NOT NULL,
	"purchase_id" text,
	"receipt" "bytea",
	"linked_at" timestamp with time zone NOT NULL,
	CONSTRAINT "entitlements_purchase_id_unique" UNIQUE("purchase_id")
);
--> statement-breakpoint
CREATE TABLE "food_checks" (
	"user_id" uuid NOT NULL,
	"id" bigint GENERATED ALWAYS AS IDENTITY (sequence name "food_checks_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"content" "bytea" NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "food_checks_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "food_markings" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"markings" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "weekly_findings" (
	"user_id" uuid NOT NULL,
	"end_date" date NOT NULL,
	"check_in_count" integer NOT NULL,
	"input_fingerprint" text NOT NULL,
	"findings" "bytea" NOT NULL,
	CONSTRAINT "weekly_findings_user_id_end_date_pk" PRIMARY KEY("user_id","end_date")
);
--> statement-breakpoint
CREATE TABLE "intakes" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sequence_number" integer GENERATED ALWAYS AS IDENTITY (sequence name "intakes_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"answers" "bytea" NOT NULL,
	"plan_profile" "bytea",
	"device_id" text,
	"max_step_shown" smallint,
	"completed_at" timestamp with time zone NOT NULL,
	CONSTRAINT "intakes_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "plan_items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"plan_id" uuid NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date,
	"details" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "plan_reviews" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"plan_id" uuid NOT NULL,
	"week_number" integer NOT NULL,
	"date" date NOT NULL,
	"details" "bytea" NOT NULL,
	CONSTRAINT "plan_reviews_plan_week_unique" UNIQUE("plan_id","week_number")
);
--> statement-breakpoint
CREATE TABLE "plans" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"intake_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date,
	"paused_ranges" jsonb NOT NULL,
	"state" "bytea" NOT NULL,
	"generated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "plans_user_version_unique" UNIQUE("user_id","version")
);
--> statement-breakpoint
CREATE TABLE "supplement_entries" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "supplement_entries_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"plan_item_id" uuid,
	"details" "bytea" NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date,
	CONSTRAINT "supplement_entries_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "trend_snapshots" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"input_fingerprint" text NOT NULL,
	"trends" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email_hash" "bytea" NOT NULL,
	"email" "bytea" NOT NULL,
	"wrapped_key" "bytea" NOT NULL,
	"timezone" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"consent_at" timestamp with time zone,
	CONSTRAINT "users_email_hash_unique" UNIQUE("email_hash")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_in_streaks" ADD CONSTRAINT "check_in_streaks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_in_weeks" ADD CONSTRAINT "check_in_weeks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_exchanges" ADD CONSTRAINT "chat_exchanges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memory_notes" ADD CONSTRAINT "memory_notes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "model_call_counts" ADD CONSTRAINT "model_call_counts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_logs" ADD CONSTRAINT "daily_logs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlement_periods" ADD CONSTRAINT "entitlement_periods_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "food_checks" ADD CONSTRAINT "food_checks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "food_markings" ADD CONSTRAINT "food_markings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "weekly_findings" ADD CONSTRAINT "weekly_findings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "intakes" ADD CONSTRAINT "intakes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_items" ADD CONSTRAINT "plan_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_items" ADD CONSTRAINT "plan_items_plan_id_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."plans"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_reviews" ADD CONSTRAINT "plan_reviews_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_reviews" ADD CONSTRAINT "plan_reviews_plan_id_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."plans"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "supplement_entries" ADD CONSTRAINT "supplement_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trend_snapshots" ADD CONSTRAINT "trend_snapshots_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_codes_email_hash_index" ON "sign_in_codes" USING btree ("email_hash");--> statement-breakpoint
CREATE INDEX "sign_in_codes_created_at_index" ON "sign_in_codes" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "intakes_user_sequence_index" ON "intakes" USING btree ("user_id","sequence_number");--> statement-breakpoint
CREATE INDEX "plan_items_user_end_date_index" ON "plan_items" USING btree ("user_id","end_date");--> statement-breakpoint
CREATE INDEX "plan_items_plan_index" ON "plan_items" USING btree ("plan_id");--> statement-breakpoint
CREATE INDEX "plan_reviews_user_date_index" ON "plan_reviews" USING btree ("user_id","date");
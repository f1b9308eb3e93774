CREATE TABLE "entitlements" (
	"store" text NOT NULL,
	"purchase_id_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"product_id" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "entitlements_store_purchase_id_hash_pk" PRIMARY KEY("store","purchase_id_hash")
);
--> statement-breakpoint
CREATE TABLE "media" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"object_key" uuid,
	"byte_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "media_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "object_deletions" (
	"object_key" uuid PRIMARY KEY NOT NULL,
	"due_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "records" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"type" text NOT NULL,
	"updated_at" bigint NOT NULL,
	"change_id" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"fields" json,
	"server_timestamp" bigint NOT NULL,
	"parent_id" uuid,
	"media_id" uuid,
	CONSTRAINT "records_user_id_id_type_pk" PRIMARY KEY("user_id","id","type")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"failed_attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"sync_epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"last_server_timestamp" bigint DEFAULT 0 NOT NULL,
	"purged_through" bigint DEFAULT 0 NOT NULL,
	"record_count" integer DEFAULT 0 NOT NULL,
	"media_byte_count" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "entitlements_user_index" ON "entitlements" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "media_missing_index" ON "media" USING btree ("user_id") WHERE "media"."object_key" is null;--> statement-breakpoint
CREATE INDEX "object_deletions_due_index" ON "object_deletions" USING btree ("due_at");--> statement-breakpoint
CREATE UNIQUE INDEX "records_cursor_index" ON "records" USING btree ("user_id","server_timestamp") WHERE "records"."server_timestamp" > 0;--> statement-breakpoint
CREATE INDEX "records_box_photo_index" ON "records" USING btree ("user_id","parent_id") WHERE "records"."type" = 'photo';--> statement-breakpoint
CREATE INDEX "records_media_index" ON "records" USING btree ("user_id","media_id") WHERE "records"."media_id" is not null;--> statement-breakpoint
CREATE INDEX "records_tombstone_index" ON "records" USING btree ("server_timestamp") WHERE "records"."deleted";--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");
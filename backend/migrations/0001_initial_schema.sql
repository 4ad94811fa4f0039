CREATE TABLE "attempt_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" text NOT NULL,
	"key_hash" text NOT NULL,
	"response" json,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_hash_pk" PRIMARY KEY("user_id","key_hash")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"salt" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "crash_reports" (
	"fingerprint" text PRIMARY KEY NOT NULL,
	"error_name" text NOT NULL,
	"stack_frames" text[] NOT NULL,
	"app_version" text NOT NULL,
	"platform" text NOT NULL,
	"report_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "fleets" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"regions_enabled" text[] NOT NULL,
	"version" integer NOT NULL,
	"revision" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" text NOT NULL,
	"fleet_id" text NOT NULL,
	"version" integer NOT NULL,
	"revision" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"user_id" text,
	"role" text NOT NULL,
	"display_name" text NOT NULL,
	"status" text NOT NULL,
	"invite_code" text,
	"invite_expires_at" timestamp with time zone,
	CONSTRAINT "members_fleet_id_id_pk" PRIMARY KEY("fleet_id","id"),
	CONSTRAINT "members_user" UNIQUE("user_id"),
	CONSTRAINT "members_invite_code" UNIQUE("invite_code")
);
--> statement-breakpoint
CREATE TABLE "network_segments" (
	"id" text NOT NULL,
	"fleet_id" text NOT NULL,
	"version" integer NOT NULL,
	"revision" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"region" text NOT NULL,
	"network" text NOT NULL,
	"polyline" text NOT NULL,
	"source" text NOT NULL,
	"max_height_m" double precision,
	"dg_prohibited" boolean NOT NULL,
	"prohibited" boolean NOT NULL,
	"permit_id" text,
	"unmatched" boolean NOT NULL,
	CONSTRAINT "network_segments_fleet_id_id_pk" PRIMARY KEY("fleet_id","id")
);
--> statement-breakpoint
CREATE TABLE "permits" (
	"id" text NOT NULL,
	"fleet_id" text NOT NULL,
	"version" integer NOT NULL,
	"revision" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"vehicle_id" text NOT NULL,
	"reference" text NOT NULL,
	"region" text NOT NULL,
	"networks" jsonb NOT NULL,
	"network_sources" jsonb NOT NULL,
	"valid_from" date NOT NULL,
	"valid_to" date NOT NULL,
	"speed_limit_kmh" integer,
	"excluded_structure_ids" jsonb NOT NULL,
	"conditions" jsonb NOT NULL,
	CONSTRAINT "permits_fleet_id_id_pk" PRIMARY KEY("fleet_id","id")
);
--> statement-breakpoint
CREATE TABLE "structures" (
	"id" text NOT NULL,
	"fleet_id" text NOT NULL,
	"version" integer NOT NULL,
	"revision" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"region" text NOT NULL,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"max_height_m" double precision,
	"max_mass_t" double precision,
	"risk_level" text NOT NULL,
	"restricted" boolean NOT NULL,
	"external_id" text,
	"applies_to" text,
	"unbound" boolean NOT NULL,
	CONSTRAINT "structures_fleet_id_id_pk" PRIMARY KEY("fleet_id","id")
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"fleet_id" text NOT NULL,
	"collection" text NOT NULL,
	"id" text NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "tombstones_fleet_id_collection_id_pk" PRIMARY KEY("fleet_id","collection","id")
);
--> statement-breakpoint
CREATE TABLE "vehicles" (
	"id" text NOT NULL,
	"fleet_id" text NOT NULL,
	"version" integer NOT NULL,
	"revision" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"label" text NOT NULL,
	"type" text NOT NULL,
	"height_m" double precision NOT NULL,
	"width_m" double precision NOT NULL,
	"length_m" double precision NOT NULL,
	"gross_mass_t" double precision NOT NULL,
	"axle_count" integer NOT NULL,
	"max_axle_load_t" double precision NOT NULL,
	"dg_class" text,
	"handling" text NOT NULL,
	"archived" boolean NOT NULL,
	"axle_groups" jsonb NOT NULL,
	"assigned_member_ids" jsonb NOT NULL,
	CONSTRAINT "vehicles_fleet_id_id_pk" PRIMARY KEY("fleet_id","id")
);
--> statement-breakpoint
CREATE TABLE "place_words" (
	"region" text NOT NULL,
	"word" text NOT NULL,
	"place_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "places" (
	"region" text NOT NULL,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"locality" text,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"search_name" text NOT NULL,
	"tokens" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "network_sources" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "network_sources_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"region" text NOT NULL,
	"network" text NOT NULL,
	"name" text NOT NULL,
	"data" json NOT NULL,
	"data_format_version" integer DEFAULT 1 NOT NULL,
	"imported_at" timestamp with time zone NOT NULL,
	CONSTRAINT "network_sources_name" UNIQUE("region","network","name")
);
--> statement-breakpoint
CREATE TABLE "road_graphs" (
	"region" text PRIMARY KEY NOT NULL,
	"file_name" text NOT NULL,
	"previous_file_name" text,
	"imported_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "network_segments" ADD CONSTRAINT "network_segments_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "network_segments" ADD CONSTRAINT "network_segments_permit" FOREIGN KEY ("fleet_id","permit_id") REFERENCES "public"."permits"("fleet_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "permits" ADD CONSTRAINT "permits_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "permits" ADD CONSTRAINT "permits_vehicle" FOREIGN KEY ("fleet_id","vehicle_id") REFERENCES "public"."vehicles"("fleet_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "structures" ADD CONSTRAINT "structures_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "members_revision" ON "members" USING btree ("fleet_id","revision");--> statement-breakpoint
CREATE INDEX "network_segments_revision" ON "network_segments" USING btree ("fleet_id","revision");--> statement-breakpoint
CREATE INDEX "network_segments_permit_id" ON "network_segments" USING btree ("fleet_id","permit_id");--> statement-breakpoint
CREATE INDEX "permits_revision" ON "permits" USING btree ("fleet_id","revision");--> statement-breakpoint
CREATE INDEX "structures_revision" ON "structures" USING btree ("fleet_id","revision");--> statement-breakpoint
CREATE INDEX "structures_position" ON "structures" USING btree ("fleet_id","lat","lon");--> statement-breakpoint
CREATE INDEX "tombstones_revision" ON "tombstones" USING btree ("fleet_id","revision");--> statement-breakpoint
CREATE INDEX "vehicles_revision" ON "vehicles" USING btree ("fleet_id","revision");--> statement-breakpoint
CREATE INDEX "place_words_word" ON "place_words" USING btree ("word" text_pattern_ops,"region","place_count");--> statement-breakpoint
CREATE INDEX "place_words_trigrams" ON "place_words" USING gin (lower("word") gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "places_search_name" ON "places" USING btree ("search_name" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "places_tokens" ON "places" USING gin ("tokens") WHERE "places"."kind" <> 'address';--> statement-breakpoint
CREATE INDEX "places_address_tokens" ON "places" USING gin ("tokens") WHERE "places"."kind" = 'address';
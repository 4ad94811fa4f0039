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
ALTER TABLE "network_sources" ADD COLUMN "data" json NOT NULL;--> statement-breakpoint
ALTER TABLE "network_sources" ADD COLUMN "data_format_version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
CREATE INDEX "place_words_word" ON "place_words" USING btree ("word" text_pattern_ops,"region","place_count");--> statement-breakpoint
CREATE INDEX "place_words_trigrams" ON "place_words" USING gin ("word" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "places_search_name" ON "places" USING btree ("search_name");--> statement-breakpoint
CREATE INDEX "places_tokens" ON "places" USING gin ("region","tokens") WHERE "places"."kind" <> 'address';--> statement-breakpoint
CREATE INDEX "places_address_tokens" ON "places" USING gin ("region","tokens") WHERE "places"."kind" = 'address';
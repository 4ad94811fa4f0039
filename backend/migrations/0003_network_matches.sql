CREATE TABLE "network_matches" (
	"source_id" integer NOT NULL,
	"graph_file_name" text NOT NULL,
	"matcher_version" integer NOT NULL,
	"data" json NOT NULL,
	CONSTRAINT "network_matches_key" PRIMARY KEY("source_id","graph_file_name","matcher_version")
);
--> statement-breakpoint
ALTER TABLE "network_matches" ADD CONSTRAINT "network_matches_source_id_network_sources_id_fk" FOREIGN KEY ("source_id") REFERENCES "public"."network_sources"("id") ON DELETE cascade ON UPDATE no action;
CREATE TABLE "catalogue_releases" (
	"version" text PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"body_hash" text NOT NULL,
	"gzip_body" "bytea" NOT NULL,
	"uncompressed_length" integer NOT NULL,
	"source_record_counts" jsonb NOT NULL,
	"published_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shrine_source_ids" (
	"source_id" text PRIMARY KEY NOT NULL,
	"shrine_id" text NOT NULL
);

CREATE TABLE "custom_shrines" (
	"account_id" uuid NOT NULL,
	"id" text NOT NULL,
	"content" json,
	"updated_at" bigint NOT NULL,
	"stored_at" timestamp with time zone DEFAULT now() NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "custom_shrines_account_id_id_pk" PRIMARY KEY("account_id","id")
);
--> statement-breakpoint
CREATE TABLE "saved_shrines" (
	"account_id" uuid NOT NULL,
	"id" text NOT NULL,
	"content" json,
	"updated_at" bigint NOT NULL,
	"stored_at" timestamp with time zone DEFAULT now() NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "saved_shrines_account_id_id_pk" PRIMARY KEY("account_id","id")
);
--> statement-breakpoint
ALTER TABLE "custom_shrines" ADD CONSTRAINT "custom_shrines_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_shrines" ADD CONSTRAINT "saved_shrines_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "custom_shrines_by_revision" ON "custom_shrines" USING btree ("account_id","revision");--> statement-breakpoint
CREATE INDEX "saved_shrines_by_revision" ON "saved_shrines" USING btree ("account_id","revision");
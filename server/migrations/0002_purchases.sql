CREATE TABLE "purchases" (
	"store" text NOT NULL,
	"purchase_id" text NOT NULL,
	"subscription_id" text NOT NULL,
	"owner_id" uuid,
	"plan" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"grace_period_ends_at" timestamp (3) with time zone,
	"is_active" boolean NOT NULL,
	"stated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "purchases_store_purchase_id_pk" PRIMARY KEY("store","purchase_id")
);
--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "purchases_owner_id_index" ON "purchases" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "purchases_subscription_id_index" ON "purchases" USING btree ("subscription_id");
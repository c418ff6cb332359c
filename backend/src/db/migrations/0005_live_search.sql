DROP INDEX "startups_search_name_index";--> statement-breakpoint
DROP INDEX "startups_search_heading_index";--> statement-breakpoint
DROP INDEX "startups_search_text_index";--> statement-breakpoint
CREATE INDEX "startups_search_name_index" ON "startups" USING gin ("search_name" gin_trgm_ops) WITH (fastupdate=false) WHERE "startups"."status" = 'live';--> statement-breakpoint
CREATE INDEX "startups_search_heading_index" ON "startups" USING gin ("search_heading") WITH (fastupdate=false) WHERE "startups"."status" = 'live';--> statement-breakpoint
CREATE INDEX "startups_search_text_index" ON "startups" USING gin ("search_text") WITH (fastupdate=false) WHERE "startups"."status" = 'live';
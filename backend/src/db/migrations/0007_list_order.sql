DROP INDEX "follows_startup_id_user_id_index";--> statement-breakpoint
DROP INDEX "updates_startup_id_created_at_id_index";--> statement-breakpoint
CREATE INDEX "follows_startup_id_created_at_user_id_index" ON "follows" USING btree ("startup_id","created_at","user_id");--> statement-breakpoint
CREATE INDEX "notes_user_id_updated_at_startup_id_index" ON "notes" USING btree ("user_id","updated_at","startup_id");--> statement-breakpoint
CREATE INDEX "updates_of_startup_index" ON "updates" USING btree ("startup_id","created_at","id","removed","author_id");
CREATE INDEX "invitations_email_index" ON "invitations" USING btree ("email");--> statement-breakpoint
CREATE INDEX "blocks_blocker_id_origin_id_index" ON "blocks" USING btree ("blocker_id","origin_id");--> statement-breakpoint
CREATE INDEX "reports_target_id_index" ON "reports" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "staff_actions_subject_id_index" ON "staff_actions" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "applications_contact_email_index" ON "applications" USING btree ("contact_email");
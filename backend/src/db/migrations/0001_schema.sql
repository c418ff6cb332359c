CREATE TYPE "public"."role" AS ENUM('investor', 'founder', 'staff');--> statement-breakpoint
CREATE TYPE "public"."user_status" AS ENUM('active', 'suspended', 'closing');--> statement-breakpoint
CREATE TYPE "public"."block_origin" AS ENUM('conversation', 'comment', 'update');--> statement-breakpoint
CREATE TYPE "public"."conversation_kind" AS ENUM('investor_founder', 'founder_team');--> statement-breakpoint
CREATE TYPE "public"."fund_level" AS ENUM('curious', 'interested', 'very_interested');--> statement-breakpoint
CREATE TYPE "public"."fund_state" AS ENUM('active', 'withdrawn');--> statement-breakpoint
CREATE TYPE "public"."media_type" AS ENUM('photo', 'video');--> statement-breakpoint
CREATE TYPE "public"."upload_state" AS ENUM('uploading', 'processing', 'ready', 'failed');--> statement-breakpoint
CREATE TYPE "public"."report_reason" AS ENUM('spam', 'abuse', 'misleading', 'other');--> statement-breakpoint
CREATE TYPE "public"."report_state" AS ENUM('open', 'dismissed', 'actioned');--> statement-breakpoint
CREATE TYPE "public"."report_target" AS ENUM('user', 'comment', 'update', 'startup', 'message');--> statement-breakpoint
CREATE TYPE "public"."revision_state" AS ENUM('sent', 'approved', 'changes_requested');--> statement-breakpoint
CREATE TYPE "public"."sector" AS ENUM('climate', 'health', 'fintech', 'food', 'mobility', 'education', 'industry', 'software', 'consumer', 'other');--> statement-breakpoint
CREATE TYPE "public"."stage" AS ENUM('idea', 'pre_seed', 'seed', 'series_a');--> statement-breakpoint
CREATE TYPE "public"."startup_status" AS ENUM('applied', 'in_review', 'awaiting_founder', 'live', 'suspended');--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"role" "role" NOT NULL,
	"startup_id" uuid,
	"token_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "invitations_tokenHash_unique" UNIQUE("token_hash"),
	CONSTRAINT "founders_join_a_startup" CHECK (("invitations"."role" = 'founder') = ("invitations"."startup_id" is not null))
);
--> statement-breakpoint
CREATE TABLE "notification_prefs" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"new_update" boolean DEFAULT true NOT NULL,
	"comment_reply" boolean DEFAULT true NOT NULL,
	"new_message" boolean DEFAULT true NOT NULL,
	"featured" boolean DEFAULT false NOT NULL,
	"product_news" boolean DEFAULT false NOT NULL,
	"push_token" text
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"may_set_password_until" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"code_hash" text NOT NULL,
	"code_attempts" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"role" "role" NOT NULL,
	"email" text,
	"email_proven_at" timestamp (3) with time zone,
	"password_hash" text,
	"display_name" text DEFAULT '' NOT NULL,
	"country" char(2) NOT NULL,
	"birth_date" date NOT NULL,
	"startup_id" uuid,
	"status" "user_status" DEFAULT 'active' NOT NULL,
	"suspension_id" uuid,
	"suspension_reason" text,
	"suspended_at" timestamp (3) with time zone,
	"close_requested_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_suspensionId_unique" UNIQUE("suspension_id"),
	CONSTRAINT "only_founders_have_a_startup" CHECK ("users"."startup_id" is null or "users"."role" = 'founder')
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"origin" "block_origin" NOT NULL,
	"origin_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "blocks_blockerId_blockedId_originId_unique" UNIQUE("blocker_id","blocked_id","origin_id"),
	CONSTRAINT "not_oneself" CHECK ("blocks"."blocker_id" <> "blocks"."blocked_id")
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" "conversation_kind" NOT NULL,
	"startup_id" uuid NOT NULL,
	"investor_id" uuid,
	"name_revealed" boolean DEFAULT false NOT NULL,
	"last_position" integer DEFAULT 0 NOT NULL,
	"last_message_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "conversations_investorId_startupId_unique" UNIQUE("investor_id","startup_id"),
	CONSTRAINT "investor_matches_kind" CHECK (("conversations"."kind" = 'investor_founder') = ("conversations"."investor_id" is not null))
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"conversation_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"sender_id" uuid NOT NULL,
	"from_founder" boolean NOT NULL,
	"client_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"text" text NOT NULL,
	"quote" jsonb,
	"removed" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"read_at" timestamp (3) with time zone,
	CONSTRAINT "messages_conversationId_position_unique" UNIQUE("conversation_id","position"),
	CONSTRAINT "messages_senderId_clientId_unique" UNIQUE("sender_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "follower_counts" (
	"startup_id" uuid NOT NULL,
	"country" char(2) NOT NULL,
	"count" integer NOT NULL,
	CONSTRAINT "follower_counts_startup_id_country_pk" PRIMARY KEY("startup_id","country")
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"user_id" uuid NOT NULL,
	"startup_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updates_seen_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "follows_user_id_startup_id_pk" PRIMARY KEY("user_id","startup_id")
);
--> statement-breakpoint
CREATE TABLE "fund_interest_counts" (
	"startup_id" uuid PRIMARY KEY NOT NULL,
	"count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "fund_interests" (
	"user_id" uuid NOT NULL,
	"startup_id" uuid NOT NULL,
	"level" "fund_level" NOT NULL,
	"state" "fund_state" DEFAULT 'active' NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "fund_interests_user_id_startup_id_pk" PRIMARY KEY("user_id","startup_id")
);
--> statement-breakpoint
CREATE TABLE "notes" (
	"user_id" uuid NOT NULL,
	"startup_id" uuid NOT NULL,
	"text" text NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"search_text" text GENERATED ALWAYS AS (fold_text(text)) STORED,
	CONSTRAINT "notes_user_id_startup_id_pk" PRIMARY KEY("user_id","startup_id")
);
--> statement-breakpoint
CREATE TABLE "ratings" (
	"user_id" uuid NOT NULL,
	"startup_id" uuid NOT NULL,
	"stars" smallint NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "ratings_user_id_startup_id_pk" PRIMARY KEY("user_id","startup_id"),
	CONSTRAINT "one_to_five_stars" CHECK ("ratings"."stars" between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "seen_pitches" (
	"user_id" uuid NOT NULL,
	"startup_id" uuid NOT NULL,
	CONSTRAINT "seen_pitches_user_id_startup_id_pk" PRIMARY KEY("user_id","startup_id")
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"uploader_id" uuid,
	"type" "media_type" NOT NULL,
	"state" "upload_state" DEFAULT 'uploading' NOT NULL,
	"size" integer NOT NULL,
	"received_parts" integer[] DEFAULT '{}' NOT NULL,
	"error" text,
	"width" integer DEFAULT 0 NOT NULL,
	"height" integer DEFAULT 0 NOT NULL,
	"duration_sec" real,
	"placeholder" text DEFAULT '' NOT NULL,
	"update_id" uuid,
	"position" integer,
	"claimable_until" timestamp (3) with time zone,
	"completed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "announcements" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"client_id" uuid NOT NULL,
	"title" text NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "announcements_clientId_unique" UNIQUE("client_id")
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"subject" text NOT NULL,
	"reason" text NOT NULL,
	"read_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid NOT NULL,
	"target_type" "report_target" NOT NULL,
	"target_id" uuid NOT NULL,
	"author_id" uuid,
	"snapshot" jsonb NOT NULL,
	"reason" "report_reason" NOT NULL,
	"note" text,
	"state" "report_state" DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "staff_actions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"staff_id" uuid,
	"action" text NOT NULL,
	"subject_id" uuid,
	"user_id" uuid,
	"reason" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "applications" (
	"startup_id" uuid PRIMARY KEY NOT NULL,
	"client_id" uuid NOT NULL,
	"contact_name" text NOT NULL,
	"contact_email" text NOT NULL,
	CONSTRAINT "applications_clientId_unique" UNIQUE("client_id")
);
--> statement-breakpoint
CREATE TABLE "faqs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"startup_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"question" text NOT NULL,
	"answer" text NOT NULL,
	CONSTRAINT "faqs_startupId_position_unique" UNIQUE("startup_id","position")
);
--> statement-breakpoint
CREATE TABLE "milestones" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"startup_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"date" date NOT NULL,
	"title" text NOT NULL,
	CONSTRAINT "milestones_startupId_position_unique" UNIQUE("startup_id","position")
);
--> statement-breakpoint
CREATE TABLE "profile_drafts" (
	"startup_id" uuid PRIMARY KEY NOT NULL,
	"content" jsonb NOT NULL,
	"pitch_media_id" uuid NOT NULL,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "profile_revisions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"startup_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"snapshot" jsonb NOT NULL,
	"pitch_media_id" uuid NOT NULL,
	"state" "revision_state" DEFAULT 'sent' NOT NULL,
	"note" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "profile_revisions_startupId_number_unique" UNIQUE("startup_id","number")
);
--> statement-breakpoint
CREATE TABLE "startups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"tagline" text NOT NULL,
	"sector" "sector" NOT NULL,
	"stage" "stage" NOT NULL,
	"country" char(2) NOT NULL,
	"problem" text NOT NULL,
	"solution" text NOT NULL,
	"product" text NOT NULL,
	"market" text NOT NULL,
	"traction" text NOT NULL,
	"pitch_media_id" uuid,
	"captions" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"status" "startup_status" DEFAULT 'applied' NOT NULL,
	"suspension_reason" text,
	"featured" boolean DEFAULT false NOT NULL,
	"featured_rank" integer,
	"approved_at" timestamp (3) with time zone,
	"went_live_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"discover_order" bigint GENERATED ALWAYS AS (case when featured then coalesce(featured_rank, 1000000) - 9000000000000000
        else (extract(epoch from went_live_at at time zone 'UTC') * -1000)::bigint end) STORED,
	"search_name" text GENERATED ALWAYS AS (regexp_replace(fold_text(name), '[[:punct:][:space:]]', '', 'g')) STORED,
	"search_heading" "tsvector" GENERATED ALWAYS AS (to_tsvector('simple',
      regexp_replace(fold_text(name || ' ' || tagline), '[[:punct:]]', ' ', 'g'))) STORED,
	"search_text" "tsvector" GENERATED ALWAYS AS (to_tsvector('simple',
      regexp_replace(fold_text(name || ' ' || tagline || ' ' || problem || ' ' || solution || ' ' || product || ' ' || market || ' ' || traction), '[[:punct:]]', ' ', 'g'))) STORED,
	CONSTRAINT "tagline_length" CHECK (char_length("startups"."tagline") <= 80),
	CONSTRAINT "live_only_when_approved" CHECK ("startups"."status" <> 'live'
        or num_nulls("startups"."approved_at", "startups"."went_live_at", "startups"."pitch_media_id") = 0)
);
--> statement-breakpoint
CREATE TABLE "team_members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"startup_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"name" text NOT NULL,
	"role" text NOT NULL,
	"user_id" uuid,
	CONSTRAINT "team_members_startupId_position_unique" UNIQUE("startup_id","position")
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"update_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"parent_id" uuid,
	"client_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"text" text NOT NULL,
	"is_founder" boolean DEFAULT false NOT NULL,
	"investor_number" integer,
	"thread" integer DEFAULT 0 NOT NULL,
	"position" integer DEFAULT 0 NOT NULL,
	"removed" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "comments_authorId_clientId_unique" UNIQUE("author_id","client_id"),
	CONSTRAINT "comments_updateId_thread_position_unique" UNIQUE("update_id","thread","position")
);
--> statement-breakpoint
CREATE TABLE "likes" (
	"user_id" uuid NOT NULL,
	"update_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "likes_user_id_update_id_pk" PRIMARY KEY("user_id","update_id")
);
--> statement-breakpoint
CREATE TABLE "updates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"startup_id" uuid NOT NULL,
	"author_id" uuid,
	"client_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"text" text NOT NULL,
	"like_count" integer DEFAULT 0 NOT NULL,
	"comment_count" integer DEFAULT 0 NOT NULL,
	"removed" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "updates_authorId_clientId_unique" UNIQUE("author_id","client_id")
);
--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_startup_id_startups_id_fk" FOREIGN KEY ("startup_id") REFERENCES "public"."startups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_prefs" ADD CONSTRAINT "notification_prefs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_in_links" ADD CONSTRAINT "sign_in_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_startup_id_startups_id_fk" FOREIGN KEY ("startup_id") REFERENCES "public"."startups"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_startup_id_startups_id_fk" FOREIGN KEY ("startup_id") REFERENCES "public"."startups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_investor_id_users_id_fk" FOREIGN KEY ("investor_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follower_counts" ADD CONSTRAINT "follower_counts_startup_id_startups_id_fk" FOREIGN KEY ("startup_id") REFERENCES "public"."startups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_startup_id_startups_id_fk" FOREIGN KEY ("startup_id") REFERENCES "public"."startups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fund_interest_counts" ADD CONSTRAINT "fund_interest_counts_startup_id_startups_id_fk" FOREIGN KEY ("startup_id") REFERENCES "public"."startups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fund_interests" ADD CONSTRAINT "fund_interests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fund_interests" ADD CONSTRAINT "fund_interests_startup_id_startups_id_fk" FOREIGN KEY ("startup_id") REFERENCES "public"."startups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_startup_id_startups_id_fk" FOREIGN KEY ("startup_id") REFERENCES "public"."startups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_startup_id_startups_id_fk" FOREIGN KEY ("startup_id") REFERENCES "public"."startups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seen_pitches" ADD CONSTRAINT "seen_pitches_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seen_pitches" ADD CONSTRAINT "seen_pitches_startup_id_startups_id_fk" FOREIGN KEY ("startup_id") REFERENCES "public"."startups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_update_id_updates_id_fk" FOREIGN KEY ("update_id") REFERENCES "public"."updates"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_actions" ADD CONSTRAINT "staff_actions_staff_id_users_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_actions" ADD CONSTRAINT "staff_actions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_startup_id_startups_id_fk" FOREIGN KEY ("startup_id") REFERENCES "public"."startups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "faqs" ADD CONSTRAINT "faqs_startup_id_startups_id_fk" FOREIGN KEY ("startup_id") REFERENCES "public"."startups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "milestones" ADD CONSTRAINT "milestones_startup_id_startups_id_fk" FOREIGN KEY ("startup_id") REFERENCES "public"."startups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profile_drafts" ADD CONSTRAINT "profile_drafts_startup_id_startups_id_fk" FOREIGN KEY ("startup_id") REFERENCES "public"."startups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profile_drafts" ADD CONSTRAINT "profile_drafts_pitch_media_id_media_id_fk" FOREIGN KEY ("pitch_media_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profile_revisions" ADD CONSTRAINT "profile_revisions_startup_id_startups_id_fk" FOREIGN KEY ("startup_id") REFERENCES "public"."startups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profile_revisions" ADD CONSTRAINT "profile_revisions_pitch_media_id_media_id_fk" FOREIGN KEY ("pitch_media_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "startups" ADD CONSTRAINT "startups_pitch_media_id_media_id_fk" FOREIGN KEY ("pitch_media_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_members" ADD CONSTRAINT "team_members_startup_id_startups_id_fk" FOREIGN KEY ("startup_id") REFERENCES "public"."startups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_members" ADD CONSTRAINT "team_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_update_id_updates_id_fk" FOREIGN KEY ("update_id") REFERENCES "public"."updates"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_parent_id_comments_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."comments"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likes" ADD CONSTRAINT "likes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likes" ADD CONSTRAINT "likes_update_id_updates_id_fk" FOREIGN KEY ("update_id") REFERENCES "public"."updates"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "updates" ADD CONSTRAINT "updates_startup_id_startups_id_fk" FOREIGN KEY ("startup_id") REFERENCES "public"."startups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "updates" ADD CONSTRAINT "updates_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "invitations_startup_id_index" ON "invitations" USING btree ("startup_id");--> statement-breakpoint
CREATE INDEX "notification_prefs_push_token_index" ON "notification_prefs" USING btree ("push_token") WHERE "notification_prefs"."push_token" is not null;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_created_at_index" ON "sessions" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "sign_in_links_user_id_index" ON "sign_in_links" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_startup_id_index" ON "users" USING btree ("startup_id") WHERE "users"."startup_id" is not null;--> statement-breakpoint
CREATE INDEX "users_close_requested_at_index" ON "users" USING btree ("close_requested_at") WHERE "users"."close_requested_at" is not null;--> statement-breakpoint
CREATE INDEX "users_role_index" ON "users" USING btree ("role") WHERE "users"."role" = 'staff';--> statement-breakpoint
CREATE INDEX "users_suspended_at_suspension_id_index" ON "users" USING btree ("suspended_at","suspension_id") WHERE "users"."status" = 'suspended';--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_team_chat_per_startup" ON "conversations" USING btree ("startup_id") WHERE "conversations"."kind" = 'founder_team';--> statement-breakpoint
CREATE INDEX "conversations_investor_id_last_message_at_id_index" ON "conversations" USING btree ("investor_id","last_message_at","id");--> statement-breakpoint
CREATE INDEX "conversations_startup_id_last_message_at_id_index" ON "conversations" USING btree ("startup_id","last_message_at","id");--> statement-breakpoint
CREATE INDEX "conversations_last_message_at_id_index" ON "conversations" USING btree ("last_message_at","id") WHERE "conversations"."kind" = 'founder_team';--> statement-breakpoint
CREATE INDEX "messages_conversation_id_from_founder_index" ON "messages" USING btree ("conversation_id","from_founder") WHERE "messages"."read_at" is null;--> statement-breakpoint
CREATE INDEX "follows_user_id_created_at_startup_id_index" ON "follows" USING btree ("user_id","created_at","startup_id");--> statement-breakpoint
CREATE INDEX "follows_startup_id_user_id_index" ON "follows" USING btree ("startup_id","user_id");--> statement-breakpoint
CREATE INDEX "fund_interests_user_id_updated_at_startup_id_index" ON "fund_interests" USING btree ("user_id","updated_at","startup_id");--> statement-breakpoint
CREATE INDEX "ratings_user_id_updated_at_startup_id_index" ON "ratings" USING btree ("user_id","updated_at","startup_id");--> statement-breakpoint
CREATE INDEX "media_update_id_position_index" ON "media" USING btree ("update_id","position") WHERE "media"."update_id" is not null;--> statement-breakpoint
CREATE INDEX "media_uploader_id_index" ON "media" USING btree ("uploader_id");--> statement-breakpoint
CREATE INDEX "notices_user_id_created_at_index" ON "notices" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "reports_state_created_at_id_index" ON "reports" USING btree ("state","created_at","id");--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_author_id_index" ON "reports" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "staff_actions_created_at_id_index" ON "staff_actions" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "profile_drafts_pitch_media_id_index" ON "profile_drafts" USING btree ("pitch_media_id");--> statement-breakpoint
CREATE INDEX "profile_revisions_pitch_media_id_index" ON "profile_revisions" USING btree ("pitch_media_id");--> statement-breakpoint
CREATE INDEX "startups_discover_order_id_index" ON "startups" USING btree ("discover_order","id") WHERE "startups"."status" = 'live';--> statement-breakpoint
CREATE INDEX "startups_status_created_at_id_index" ON "startups" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "startups_created_at_id_index" ON "startups" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "startups_pitch_media_id_index" ON "startups" USING btree ("pitch_media_id");--> statement-breakpoint
CREATE INDEX "startups_country_discover_order_id_index" ON "startups" USING btree ("country","discover_order","id") WHERE "startups"."status" = 'live';--> statement-breakpoint
CREATE INDEX "startups_sector_discover_order_id_index" ON "startups" USING btree ("sector","discover_order","id") WHERE "startups"."status" = 'live';--> statement-breakpoint
CREATE INDEX "startups_search_name_index" ON "startups" USING gin ("search_name" gin_trgm_ops) WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "startups_search_heading_index" ON "startups" USING gin ("search_heading") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "startups_search_text_index" ON "startups" USING gin ("search_text") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "comments_update_id_investor_number_index" ON "comments" USING btree ("update_id","investor_number");--> statement-breakpoint
CREATE INDEX "comments_author_id_update_id_index" ON "comments" USING btree ("author_id","update_id");--> statement-breakpoint
CREATE INDEX "comments_parent_id_index" ON "comments" USING btree ("parent_id");--> statement-breakpoint
CREATE INDEX "likes_user_id_created_at_update_id_index" ON "likes" USING btree ("user_id","created_at","update_id");--> statement-breakpoint
CREATE INDEX "updates_startup_id_created_at_id_index" ON "updates" USING btree ("startup_id","created_at","id");--> statement-breakpoint
CREATE INDEX "updates_created_at_id_index" ON "updates" USING btree ("created_at","id");
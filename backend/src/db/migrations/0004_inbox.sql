ALTER TABLE "messages" ADD COLUMN "inbox" uuid;--> statement-breakpoint
CREATE INDEX "messages_inbox_index" ON "messages" USING btree ("inbox") WHERE "messages"."read_at" is null;--> statement-breakpoint
-- With its reading side on each message, an unread count need not visit every conversation.
CREATE FUNCTION inbox_of(conversation uuid, from_founder boolean) RETURNS uuid LANGUAGE plpgsql AS $$
BEGIN
  RETURN (SELECT CASE WHEN from_founder
      THEN coalesce(investor_id, '00000000-0000-0000-0000-000000000000') ELSE startup_id END
    FROM conversations WHERE id = conversation);
END $$;
--> statement-breakpoint
CREATE FUNCTION address_message() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.inbox := inbox_of(NEW.conversation_id, NEW.from_founder);
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER address_message BEFORE INSERT ON messages
FOR EACH ROW EXECUTE FUNCTION address_message();
--> statement-breakpoint
UPDATE messages SET inbox = inbox_of(conversation_id, from_founder);

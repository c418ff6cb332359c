-- Counters change in the statement that changes what they count, so they always equal a recount.
CREATE FUNCTION count_likes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE updates SET like_count = like_count + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
  WHERE id = coalesce(NEW.update_id, OLD.update_id);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER count_likes AFTER INSERT OR DELETE ON likes
FOR EACH ROW EXECUTE FUNCTION count_likes();
--> statement-breakpoint
CREATE FUNCTION count_comments() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  change int := (NEW.removed IS FALSE)::int - (OLD.removed IS FALSE)::int;
BEGIN
  UPDATE updates SET comment_count = comment_count + change
  WHERE change <> 0 AND id = coalesce(NEW.update_id, OLD.update_id);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER count_comments AFTER INSERT OR DELETE OR UPDATE OF removed ON comments
FOR EACH ROW EXECUTE FUNCTION count_comments();
--> statement-breakpoint
-- The lock on the update makes comments that arrive together take their numbers in turn.
CREATE FUNCTION number_comment() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM updates WHERE id = NEW.update_id FOR NO KEY UPDATE;
  NEW.thread := coalesce(
    (SELECT thread FROM comments WHERE id = NEW.parent_id),
    (SELECT max(thread) + 1 FROM comments WHERE update_id = NEW.update_id),
    1);
  SELECT coalesce(max(position) + 1, 0) INTO NEW.position
  FROM comments WHERE update_id = NEW.update_id AND thread = NEW.thread;
  IF NOT NEW.is_founder THEN
    NEW.investor_number := coalesce(
      (SELECT investor_number FROM comments
        WHERE author_id = NEW.author_id AND update_id = NEW.update_id LIMIT 1),
      (SELECT max(investor_number) + 1 FROM comments WHERE update_id = NEW.update_id),
      1);
  END IF;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER number_comment BEFORE INSERT ON comments
FOR EACH ROW EXECUTE FUNCTION number_comment();
--> statement-breakpoint
CREATE FUNCTION count_followers() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'INSERT' THEN
    INSERT INTO follower_counts (startup_id, country, count)
    SELECT NEW.startup_id, country, 1 FROM users WHERE id = NEW.user_id
    ON CONFLICT (startup_id, country) DO UPDATE SET count = follower_counts.count + 1;
  ELSE
    UPDATE follower_counts SET count = count - 1
    WHERE startup_id = OLD.startup_id
      AND country = (SELECT country FROM users WHERE id = OLD.user_id);
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER count_followers AFTER INSERT OR DELETE ON follows
FOR EACH ROW EXECUTE FUNCTION count_followers();
--> statement-breakpoint
CREATE FUNCTION count_fund_interests() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  change int := ((NEW.state = 'active') IS TRUE)::int - ((OLD.state = 'active') IS TRUE)::int;
BEGIN
  IF change > 0 THEN
    INSERT INTO fund_interest_counts (startup_id, count) VALUES (NEW.startup_id, 1)
    ON CONFLICT (startup_id) DO UPDATE SET count = fund_interest_counts.count + 1;
  ELSIF change < 0 THEN
    UPDATE fund_interest_counts SET count = count - 1 WHERE startup_id = OLD.startup_id;
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER count_fund_interests AFTER INSERT OR DELETE OR UPDATE OF state ON fund_interests
FOR EACH ROW EXECUTE FUNCTION count_fund_interests();
--> statement-breakpoint
CREATE FUNCTION add_notification_prefs() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO notification_prefs (user_id) VALUES (NEW.id);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER add_notification_prefs AFTER INSERT ON users
FOR EACH ROW EXECUTE FUNCTION add_notification_prefs();

CREATE TABLE "artists" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"search_text" text NOT NULL,
	"image_url" text,
	"follower_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "artists_searchText_unique" UNIQUE("search_text")
);
--> statement-breakpoint
CREATE TABLE "event_artists" (
	"event_id" uuid NOT NULL,
	"artist_id" uuid NOT NULL,
	CONSTRAINT "event_artists_event_id_artist_id_pk" PRIMARY KEY("event_id","artist_id")
);
--> statement-breakpoint
CREATE TABLE "attendances" (
	"event_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"state" text NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "attendances_event_id_user_id_pk" PRIMARY KEY("event_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id"),
	CONSTRAINT "blocks_distinct_users" CHECK (blocker_id <> blocked_id)
);
--> statement-breakpoint
CREATE TABLE "cities" (
	"id" smallint PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	CONSTRAINT "cities_name_unique" UNIQUE("name")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"source" text NOT NULL,
	"category" text NOT NULL,
	"title" jsonb NOT NULL,
	"description" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"image_urls" text[] DEFAULT '{}' NOT NULL,
	"search_text" text NOT NULL,
	"status" text DEFAULT 'scheduled' NOT NULL,
	"is_hidden" boolean DEFAULT false NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone,
	"effective_ends_at" timestamp (3) with time zone GENERATED ALWAYS AS (coalesce(ends_at, timezone('UTC', timezone('UTC', starts_at) + interval '4 hours'))) STORED NOT NULL,
	"is_long" boolean GENERATED ALWAYS AS (coalesce(ends_at - starts_at > interval '6 hours', false)) STORED NOT NULL,
	"venue_id" uuid,
	"venue_name" text NOT NULL,
	"address" text,
	"district" text,
	"city_id" smallint NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"is_location_approximate" boolean DEFAULT false NOT NULL,
	"min_price_kurus" integer,
	"previous_min_price_kurus" integer,
	"price_dropped_at" timestamp (3) with time zone,
	"offer_count" smallint DEFAULT 0 NOT NULL,
	"is_sold_out" boolean DEFAULT false NOT NULL,
	"production_id" uuid,
	"host_id" uuid,
	"listed_event_id" uuid,
	"capacity" integer,
	"attendee_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "events_attendee_count_within_capacity" CHECK (attendee_count between 0 and coalesce(capacity, 0)),
	CONSTRAINT "events_end_after_start" CHECK (ends_at > starts_at)
);
--> statement-breakpoint
CREATE TABLE "images" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"data" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "expired_offers" (
	"event_id" uuid NOT NULL,
	"site_id" text NOT NULL,
	"price_min_kurus" integer,
	"availability" text NOT NULL,
	"fetched_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "expired_offers_event_id_site_id_pk" PRIMARY KEY("event_id","site_id")
);
--> statement-breakpoint
CREATE TABLE "ingestion_runs" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "ingestion_runs_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"site_id" text NOT NULL,
	"state" text NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"duration_ms" integer,
	"listing_count" integer DEFAULT 0 NOT NULL,
	"new_listing_count" integer DEFAULT 0 NOT NULL,
	"malformed_item_count" integer DEFAULT 0 NOT NULL,
	"failed_request_count" integer DEFAULT 0 NOT NULL,
	"errors" jsonb DEFAULT '[]'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "listings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"listing_id" text NOT NULL,
	"performance_id" text,
	"event_id" uuid,
	"title" text NOT NULL,
	"description" jsonb NOT NULL,
	"category" text,
	"artist_names" text[] NOT NULL,
	"image_urls" text[] NOT NULL,
	"city_id" smallint NOT NULL,
	"venue_name" text NOT NULL,
	"district" text,
	"address" text,
	"lat" double precision,
	"lng" double precision,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone,
	"site_id" text NOT NULL,
	"url" text NOT NULL,
	"price_min_kurus" integer,
	"price_max_kurus" integer,
	"tiers" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"fee_status" text DEFAULT 'unknown' NOT NULL,
	"availability" text NOT NULL,
	"sale_notice" text,
	"fetched_at" timestamp (3) with time zone NOT NULL,
	"is_detail_missing" boolean NOT NULL,
	"seen_at" timestamp (3) with time zone NOT NULL,
	"moved_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "production_keys" (
	"key" text PRIMARY KEY NOT NULL,
	"production_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "favourites" (
	"user_id" uuid NOT NULL,
	"event_id" uuid NOT NULL,
	"has_price_alert" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "favourites_user_id_event_id_pk" PRIMARY KEY("user_id","event_id")
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"user_id" uuid NOT NULL,
	"artist_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "follows_user_id_artist_id_pk" PRIMARY KEY("user_id","artist_id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"change_sequence" integer NOT NULL,
	"sender_id" uuid,
	"client_message_id" uuid,
	"kind" text NOT NULL,
	"text" text,
	"system_code" text,
	"lat" double precision,
	"lng" double precision,
	"is_confirmed" boolean DEFAULT false NOT NULL,
	"is_hidden" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "messages_sequence_unique" UNIQUE("event_id","sequence"),
	CONSTRAINT "messages_change_sequence_unique" UNIQUE("event_id","change_sequence"),
	CONSTRAINT "messages_client_id_unique" UNIQUE("sender_id","client_message_id"),
	CONSTRAINT "messages_system_line_has_code" CHECK ((kind = 'system') = (system_code is not null)),
	CONSTRAINT "messages_point_has_position" CHECK ((kind = 'meeting_point') = (lat is not null and lng is not null)),
	CONSTRAINT "messages_only_points_confirmed" CHECK (kind = 'meeting_point' or not is_confirmed)
);
--> statement-breakpoint
CREATE TABLE "read_positions" (
	"event_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"last_read_sequence" integer DEFAULT 0 NOT NULL,
	"joined_sequence" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "read_positions_event_id_user_id_pk" PRIMARY KEY("event_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "moderation_actions" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "moderation_actions_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"case_id" uuid NOT NULL,
	"type" text NOT NULL,
	"reason" text,
	"moderator_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"undone_by_id" uuid,
	"undone_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "moderation_cases" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid GENERATED ALWAYS AS (coalesce(message_id, event_id, author_id)) STORED,
	"author_id" uuid,
	"event_id" uuid,
	"message_id" uuid,
	"hidden_by" text,
	CONSTRAINT "moderation_cases_one_per_target" UNIQUE("target_id"),
	CONSTRAINT "moderation_cases_columns_match_type" CHECK ((target_type = 'user') = (event_id is null) and (target_type = 'message') = (message_id is not null))
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"case_id" uuid NOT NULL,
	"reporter_id" uuid,
	"reason" text NOT NULL,
	"note" text,
	"status" text DEFAULT 'open' NOT NULL,
	"action_id" integer,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reports_closed_by_action" CHECK ((status = 'open') = (action_id is null))
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"group_key" text NOT NULL,
	"event_id" uuid NOT NULL,
	"is_read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"first_sequence" integer,
	"read_sequence" integer,
	"change" text,
	"artist_id" uuid,
	"tour_event_ids" uuid[],
	"price_kurus" integer,
	"previous_price_kurus" integer,
	"dispatched_revision" integer DEFAULT 0 NOT NULL,
	"dispatched_at" timestamp (3) with time zone,
	"is_pushed" boolean DEFAULT false NOT NULL,
	CONSTRAINT "notifications_one_per_group_and_user" UNIQUE("group_key","user_id"),
	CONSTRAINT "notifications_columns_match_type" CHECK (case type
        when 'event_changed' then change is not null
        when 'artist_event' then artist_id is not null and tour_event_ids is not null
        when 'price_alert' then price_kurus is not null
        else first_sequence is not null and read_sequence is not null end)
);
--> statement-breakpoint
CREATE TABLE "room_mutes" (
	"event_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"ends_at" timestamp (3) with time zone,
	CONSTRAINT "room_mutes_event_id_user_id_pk" PRIMARY KEY("event_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" uuid NOT NULL,
	"site_id" text NOT NULL,
	"url" text NOT NULL,
	"price_min_kurus" integer,
	"price_max_kurus" integer,
	"tiers" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"fee_status" text DEFAULT 'unknown' NOT NULL,
	"availability" text NOT NULL,
	"sale_notice" text,
	"fetched_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "offers_one_per_event_and_site" UNIQUE("event_id","site_id"),
	CONSTRAINT "offers_price_range_ordered" CHECK (price_min_kurus <= price_max_kurus)
);
--> statement-breakpoint
CREATE TABLE "price_history" (
	"event_id" uuid NOT NULL,
	"recorded_at" timestamp (3) with time zone NOT NULL,
	"min_price_kurus" integer,
	CONSTRAINT "price_history_event_id_recorded_at_pk" PRIMARY KEY("event_id","recorded_at")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "banned_identities" (
	"google_sub_hash" text PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"push_token" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_pushToken_unique" UNIQUE("push_token")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"google_sub" text NOT NULL,
	"display_name" text,
	"terms_accepted_at" timestamp (3) with time zone,
	"avatar_url" text,
	"language" text DEFAULT 'tr' NOT NULL,
	"home_city_id" smallint,
	"interests" text[] DEFAULT '{}' NOT NULL,
	"is_moderator" boolean DEFAULT false NOT NULL,
	"status" text DEFAULT 'active' NOT NULL,
	"suspension_reason" text,
	"is_hidden" boolean DEFAULT false NOT NULL,
	"notify_messages" boolean DEFAULT true NOT NULL,
	"notify_joins" boolean DEFAULT true NOT NULL,
	"notify_artists" boolean DEFAULT true NOT NULL,
	"notify_price_alerts" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_googleSub_unique" UNIQUE("google_sub")
);
--> statement-breakpoint
CREATE TABLE "venue_aliases" (
	"city_id" smallint NOT NULL,
	"normalized_name" text NOT NULL,
	"venue_id" uuid NOT NULL,
	CONSTRAINT "venue_aliases_city_id_normalized_name_pk" PRIMARY KEY("city_id","normalized_name")
);
--> statement-breakpoint
CREATE TABLE "venues" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"search_text" text NOT NULL,
	"address" text,
	"district" text,
	"city_id" smallint NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"is_location_approximate" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
ALTER TABLE "event_artists" ADD CONSTRAINT "event_artists_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_artists" ADD CONSTRAINT "event_artists_artist_id_artists_id_fk" FOREIGN KEY ("artist_id") REFERENCES "public"."artists"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendances" ADD CONSTRAINT "attendances_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendances" ADD CONSTRAINT "attendances_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_city_id_cities_id_fk" FOREIGN KEY ("city_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_host_id_users_id_fk" FOREIGN KEY ("host_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_listed_event_id_events_id_fk" FOREIGN KEY ("listed_event_id") REFERENCES "public"."events"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "images" ADD CONSTRAINT "images_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expired_offers" ADD CONSTRAINT "expired_offers_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_artist_id_artists_id_fk" FOREIGN KEY ("artist_id") REFERENCES "public"."artists"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "read_positions" ADD CONSTRAINT "read_positions_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "read_positions" ADD CONSTRAINT "read_positions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_actions" ADD CONSTRAINT "moderation_actions_case_id_moderation_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."moderation_cases"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_actions" ADD CONSTRAINT "moderation_actions_moderator_id_users_id_fk" FOREIGN KEY ("moderator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_actions" ADD CONSTRAINT "moderation_actions_undone_by_id_users_id_fk" FOREIGN KEY ("undone_by_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_cases" ADD CONSTRAINT "moderation_cases_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_cases" ADD CONSTRAINT "moderation_cases_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_cases" ADD CONSTRAINT "moderation_cases_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_case_id_moderation_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."moderation_cases"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_action_id_moderation_actions_id_fk" FOREIGN KEY ("action_id") REFERENCES "public"."moderation_actions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_artist_id_artists_id_fk" FOREIGN KEY ("artist_id") REFERENCES "public"."artists"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_mutes" ADD CONSTRAINT "room_mutes_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_mutes" ADD CONSTRAINT "room_mutes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "price_history" ADD CONSTRAINT "price_history_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_home_city_id_cities_id_fk" FOREIGN KEY ("home_city_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "venue_aliases" ADD CONSTRAINT "venue_aliases_city_id_cities_id_fk" FOREIGN KEY ("city_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "venue_aliases" ADD CONSTRAINT "venue_aliases_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "venues" ADD CONSTRAINT "venues_city_id_cities_id_fk" FOREIGN KEY ("city_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "artists_search_index" ON "artists" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "event_artists_artist_index" ON "event_artists" USING btree ("artist_id");--> statement-breakpoint
CREATE INDEX "attendances_user_index" ON "attendances" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "blocks_blocked_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "events_feed_index" ON "events" USING btree ("starts_at","id","effective_ends_at","min_price_kurus") WHERE status = 'scheduled';--> statement-breakpoint
CREATE INDEX "events_city_feed_index" ON "events" USING btree ("city_id","starts_at","id","effective_ends_at","min_price_kurus") WHERE status = 'scheduled';--> statement-breakpoint
CREATE INDEX "events_long_feed_index" ON "events" USING btree ("starts_at","id","effective_ends_at","min_price_kurus","city_id","category") WHERE status = 'scheduled' and is_long;--> statement-breakpoint
CREATE INDEX "events_category_feed_index" ON "events" USING btree ("category","starts_at","id","effective_ends_at","min_price_kurus") WHERE status = 'scheduled';--> statement-breakpoint
CREATE INDEX "events_category_city_feed_index" ON "events" USING btree ("category","city_id","starts_at","id","effective_ends_at","min_price_kurus") WHERE status = 'scheduled';--> statement-breakpoint
CREATE INDEX "events_map_index" ON "events" USING btree ("lat","lng","effective_ends_at","starts_at","host_id","min_price_kurus","city_id","category") WHERE status = 'scheduled' and not is_hidden and (offer_count > 0 or source = 'user');--> statement-breakpoint
CREATE INDEX "events_unfiltered_map_index" ON "events" USING btree ("lat","lng","effective_ends_at","host_id") WHERE status = 'scheduled' and not is_hidden and (offer_count > 0 or source = 'user');--> statement-breakpoint
CREATE INDEX "events_search_prefix_index" ON "events" USING spgist ("search_text") WHERE status = 'scheduled';--> statement-breakpoint
CREATE INDEX "events_search_index" ON "events" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "events_production_index" ON "events" USING btree ("production_id","starts_at");--> statement-breakpoint
CREATE INDEX "events_venue_index" ON "events" USING btree ("venue_id");--> statement-breakpoint
CREATE INDEX "events_host_index" ON "events" USING btree ("host_id") WHERE host_id is not null;--> statement-breakpoint
CREATE INDEX "events_listed_event_index" ON "events" USING btree ("listed_event_id") WHERE listed_event_id is not null;--> statement-breakpoint
CREATE INDEX "images_owner_index" ON "images" USING btree ("owner_id","created_at");--> statement-breakpoint
CREATE INDEX "ingestion_runs_site_index" ON "ingestion_runs" USING btree ("site_id","id");--> statement-breakpoint
CREATE INDEX "listings_show_index" ON "listings" USING btree ("listing_id","site_id");--> statement-breakpoint
CREATE INDEX "listings_city_index" ON "listings" USING btree ("city_id","starts_at");--> statement-breakpoint
CREATE INDEX "listings_event_index" ON "listings" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "production_keys_production_index" ON "production_keys" USING btree ("production_id");--> statement-breakpoint
CREATE INDEX "favourites_event_index" ON "favourites" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "follows_artist_index" ON "follows" USING btree ("artist_id");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_confirmed_point_unique" ON "messages" USING btree ("event_id") WHERE is_confirmed;--> statement-breakpoint
CREATE INDEX "read_positions_user_index" ON "read_positions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "moderation_actions_case_index" ON "moderation_actions" USING btree ("case_id");--> statement-breakpoint
CREATE INDEX "moderation_actions_moderator_index" ON "moderation_actions" USING btree ("moderator_id");--> statement-breakpoint
CREATE INDEX "moderation_actions_undone_by_index" ON "moderation_actions" USING btree ("undone_by_id");--> statement-breakpoint
CREATE INDEX "moderation_cases_author_index" ON "moderation_cases" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "moderation_cases_event_index" ON "moderation_cases" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "moderation_cases_message_index" ON "moderation_cases" USING btree ("message_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_one_open_per_reporter" ON "reports" USING btree ("case_id","reporter_id") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "reports_case_index" ON "reports" USING btree ("case_id");--> statement-breakpoint
CREATE INDEX "reports_reporter_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_action_index" ON "reports" USING btree ("action_id");--> statement-breakpoint
CREATE INDEX "notifications_user_index" ON "notifications" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "notifications_event_index" ON "notifications" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "notifications_artist_index" ON "notifications" USING btree ("artist_id") WHERE artist_id is not null;--> statement-breakpoint
CREATE INDEX "room_mutes_user_index" ON "room_mutes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "offers_fetched_at_index" ON "offers" USING btree ("fetched_at");--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_withheld_index" ON "users" USING btree ("id") WHERE status = 'suspended' or is_hidden;--> statement-breakpoint
CREATE INDEX "venues_search_index" ON "venues" USING gin ("search_text" gin_trgm_ops);
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"device_name" text DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"last_used_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"requester" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"language" text NOT NULL,
	"wrong_tries" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_subject" text NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"avatar_url" text,
	"language" text DEFAULT 'es' NOT NULL,
	"instrument" text DEFAULT '' NOT NULL,
	"church_id" uuid,
	"plan" text DEFAULT 'free' NOT NULL,
	"role" text DEFAULT 'user' NOT NULL,
	"invite_code" text NOT NULL,
	"harmonizer_uses_month" integer DEFAULT 0 NOT NULL,
	"harmonizer_month" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"suspended" boolean DEFAULT false NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_inviteCode_unique" UNIQUE("invite_code")
);
--> statement-breakpoint
CREATE TABLE "bible_versions" (
	"id" text PRIMARY KEY NOT NULL,
	"label" text NOT NULL,
	"name" text NOT NULL,
	"language" text NOT NULL,
	"credit" text NOT NULL,
	"revision" text NOT NULL,
	"packed" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cast_sessions" (
	"code" text PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"screen_token" text NOT NULL,
	"screen_seen_at" timestamp (3) with time zone,
	"deck" jsonb,
	"index" integer DEFAULT 0 NOT NULL,
	"theme" text DEFAULT 'ocean' NOT NULL,
	"blackout" boolean DEFAULT false NOT NULL,
	"setlist_id" uuid,
	"following" boolean DEFAULT false NOT NULL,
	"interrupted" boolean DEFAULT false NOT NULL,
	"played_item_id" uuid,
	"settled_in" text,
	"seq" integer DEFAULT 0 NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "cast_sessions_ownerId_unique" UNIQUE("owner_id"),
	CONSTRAINT "cast_sessions_screenToken_unique" UNIQUE("screen_token")
);
--> statement-breakpoint
CREATE TABLE "churches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"city" text NOT NULL,
	"plan" text NOT NULL,
	"join_code" text NOT NULL,
	CONSTRAINT "churches_joinCode_unique" UNIQUE("join_code")
);
--> statement-breakpoint
CREATE TABLE "game_progress" (
	"user_id" uuid NOT NULL,
	"game" text NOT NULL,
	"scores" integer[] NOT NULL,
	"stars" integer[] NOT NULL,
	"weeks" jsonb NOT NULL,
	"abilities" jsonb NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"level" integer NOT NULL,
	"score" integer NOT NULL,
	"best_score" integer NOT NULL,
	"week" integer NOT NULL,
	"week_score" integer NOT NULL,
	CONSTRAINT "game_progress_user_id_game_pk" PRIMARY KEY("user_id","game")
);
--> statement-breakpoint
CREATE TABLE "harmony_clips" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"title" text NOT NULL,
	"saved" boolean DEFAULT false NOT NULL,
	"voices" text[] NOT NULL,
	"chosen_key" text,
	"source_id" uuid,
	"result_id" uuid,
	"arrangement" jsonb,
	"status" text DEFAULT 'queued' NOT NULL,
	"failure" text,
	"progress" real DEFAULT 0 NOT NULL,
	"charged_month" text,
	"run_id" uuid,
	"leased_until" timestamp (3) with time zone,
	"runs" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "badges" (
	"user_id" uuid NOT NULL,
	"level" text NOT NULL,
	"awarded_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "badges_user_id_level_pk" PRIMARY KEY("user_id","level")
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"ordinal" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "invites_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"inviter_id" uuid NOT NULL,
	"invitee_id" uuid,
	"mailbox_hash" text NOT NULL,
	"accepted_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invites_inviteeId_unique" UNIQUE("invitee_id"),
	CONSTRAINT "invites_mailboxHash_unique" UNIQUE("mailbox_hash")
);
--> statement-breakpoint
CREATE TABLE "favorites" (
	"user_id" uuid NOT NULL,
	"song_id" uuid NOT NULL,
	"downloaded_at" timestamp (3) with time zone,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "favorites_user_id_song_id_pk" PRIMARY KEY("user_id","song_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"content_type" text NOT NULL,
	"width" integer,
	"height" integer,
	"seconds" real,
	"holder" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "decisions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "decisions_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"subject_id" uuid NOT NULL,
	"decided_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"action" text NOT NULL,
	"reason" text
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "reports_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"subject_id" uuid NOT NULL,
	"decided_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"reporter_id" uuid,
	"reason" text NOT NULL,
	"status" text DEFAULT 'open' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "notifications_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"ref_id" text NOT NULL,
	"detail" text DEFAULT '' NOT NULL,
	"actor_id" uuid,
	"read_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"ordinal" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "follows_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"follower_id" uuid NOT NULL,
	"target_user_id" uuid,
	"target_church_id" uuid,
	CONSTRAINT "follows_one_target" CHECK (num_nonnulls(target_user_id, target_church_id) = 1)
);
--> statement-breakpoint
CREATE TABLE "restrictions" (
	"user_id" uuid NOT NULL,
	"target_id" uuid NOT NULL,
	"kind" text NOT NULL,
	CONSTRAINT "restrictions_user_id_target_id_kind_pk" PRIMARY KEY("user_id","target_id","kind")
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "sermon_outlines" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"title" text NOT NULL,
	"passage" text NOT NULL,
	"points" text[] NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bandmates" (
	"user_id" uuid NOT NULL,
	"mate_id" uuid NOT NULL,
	"shared_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "bandmates_user_id_mate_id_pk" PRIMARY KEY("user_id","mate_id")
);
--> statement-breakpoint
CREATE TABLE "join_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"setlist_id" uuid NOT NULL,
	"inviter_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "lent_songs" (
	"setlist_id" uuid NOT NULL,
	"song_id" uuid NOT NULL,
	"lender_id" uuid NOT NULL,
	CONSTRAINT "lent_songs_setlist_id_song_id_pk" PRIMARY KEY("setlist_id","song_id")
);
--> statement-breakpoint
CREATE TABLE "setlist_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"setlist_id" uuid NOT NULL,
	"song_id" uuid NOT NULL,
	"title" text NOT NULL,
	"position" text COLLATE "C" NOT NULL,
	"key" text NOT NULL,
	"capo" integer NOT NULL,
	"section_order" text[] NOT NULL,
	"note" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "setlist_members" (
	"setlist_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" text NOT NULL,
	"joined_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "setlist_members_setlist_id_user_id_pk" PRIMARY KEY("setlist_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "setlists" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"date" date NOT NULL,
	"context" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "song_words" (
	"spelling" text COLLATE "C" NOT NULL,
	"word" text COLLATE "C" NOT NULL,
	CONSTRAINT "song_words_spelling_word_pk" PRIMARY KEY("spelling","word")
);
--> statement-breakpoint
CREATE TABLE "songs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"artist" text NOT NULL,
	"language" text NOT NULL,
	"category" text NOT NULL,
	"original_key" text NOT NULL,
	"bpm" integer NOT NULL,
	"chord_pro" text NOT NULL,
	"themes" text[] NOT NULL,
	"owner_id" uuid,
	"church_id" uuid,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"bundled" boolean DEFAULT false NOT NULL,
	"folded_title" text COLLATE "C" NOT NULL,
	"folded_artist" text COLLATE "C" NOT NULL,
	"folded_lyrics" text COLLATE "C" NOT NULL,
	"folded_themes" text[] NOT NULL,
	"terms" integer[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stage_states" (
	"setlist_id" uuid PRIMARY KEY NOT NULL,
	"item_id" uuid,
	"item_index" integer DEFAULT 0 NOT NULL,
	"section_index" integer DEFAULT 0 NOT NULL,
	"chord_index" integer DEFAULT 0 NOT NULL,
	"seq" integer DEFAULT 0 NOT NULL,
	"leader_id" uuid NOT NULL,
	"leader_seen_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "stories" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "stories_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"author_id" uuid NOT NULL,
	"status" text DEFAULT 'visible' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"media_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "stories_ordinal_unique" UNIQUE("ordinal")
);
--> statement-breakpoint
CREATE TABLE "sync_cursors" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"version" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sync_feed" (
	"user_id" uuid NOT NULL,
	"entity" text NOT NULL,
	"record_id" text NOT NULL,
	"version" bigint NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "sync_feed_user_id_entity_record_id_pk" PRIMARY KEY("user_id","entity","record_id")
);
--> statement-breakpoint
CREATE TABLE "sync_receipts" (
	"user_id" uuid NOT NULL,
	"change_id" uuid NOT NULL,
	"entity" text NOT NULL,
	"record_id" text NOT NULL,
	"stamp" timestamp (3) with time zone NOT NULL,
	"refusal" jsonb,
	"received_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sync_receipts_user_id_change_id_pk" PRIMARY KEY("user_id","change_id")
);
--> statement-breakpoint
CREATE TABLE "trivia_players" (
	"code" text NOT NULL,
	"user_id" uuid NOT NULL,
	"arrival" serial NOT NULL,
	"seen_at" timestamp (3) with time zone,
	"answers" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "trivia_players_code_user_id_pk" PRIMARY KEY("code","user_id")
);
--> statement-breakpoint
CREATE TABLE "trivia_rooms" (
	"code" text PRIMARY KEY NOT NULL,
	"host_id" uuid,
	"phase" text DEFAULT 'lobby' NOT NULL,
	"state" text GENERATED ALWAYS AS (case when phase in ('lobby', 'finished') then phase else 'playing' end) STORED NOT NULL,
	"difficulty" text NOT NULL,
	"round" integer DEFAULT 0 NOT NULL,
	"questions" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"question_index" integer DEFAULT 0 NOT NULL,
	"ends_at" bigint,
	"asked" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"seq" integer DEFAULT 0 NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "comments_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"author_id" uuid NOT NULL,
	"status" text DEFAULT 'visible' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"post_id" uuid NOT NULL,
	"text" text NOT NULL,
	CONSTRAINT "comments_ordinal_unique" UNIQUE("ordinal")
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "posts_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"author_id" uuid NOT NULL,
	"status" text DEFAULT 'visible' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"type" text NOT NULL,
	"text" text NOT NULL,
	"image_id" uuid,
	"verse_ref" text,
	"song_id" uuid,
	"song_key" text,
	CONSTRAINT "posts_ordinal_unique" UNIQUE("ordinal")
);
--> statement-breakpoint
CREATE TABLE "reactions" (
	"post_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	CONSTRAINT "reactions_post_id_user_id_pk" PRIMARY KEY("post_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_church_id_churches_id_fk" FOREIGN KEY ("church_id") REFERENCES "public"."churches"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cast_sessions" ADD CONSTRAINT "cast_sessions_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cast_sessions" ADD CONSTRAINT "cast_sessions_setlist_id_setlists_id_fk" FOREIGN KEY ("setlist_id") REFERENCES "public"."setlists"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "game_progress" ADD CONSTRAINT "game_progress_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "harmony_clips" ADD CONSTRAINT "harmony_clips_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "harmony_clips" ADD CONSTRAINT "harmony_clips_source_id_media_id_fk" FOREIGN KEY ("source_id") REFERENCES "public"."media"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "harmony_clips" ADD CONSTRAINT "harmony_clips_result_id_media_id_fk" FOREIGN KEY ("result_id") REFERENCES "public"."media"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "badges" ADD CONSTRAINT "badges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_inviter_id_users_id_fk" FOREIGN KEY ("inviter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_invitee_id_users_id_fk" FOREIGN KEY ("invitee_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favorites" ADD CONSTRAINT "favorites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favorites" ADD CONSTRAINT "favorites_song_id_songs_id_fk" FOREIGN KEY ("song_id") REFERENCES "public"."songs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "decisions" ADD CONSTRAINT "decisions_subject_id_users_id_fk" FOREIGN KEY ("subject_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "decisions" ADD CONSTRAINT "decisions_decided_by_users_id_fk" FOREIGN KEY ("decided_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_subject_id_users_id_fk" FOREIGN KEY ("subject_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_decided_by_users_id_fk" FOREIGN KEY ("decided_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_follower_id_users_id_fk" FOREIGN KEY ("follower_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_target_user_id_users_id_fk" FOREIGN KEY ("target_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_target_church_id_churches_id_fk" FOREIGN KEY ("target_church_id") REFERENCES "public"."churches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "restrictions" ADD CONSTRAINT "restrictions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "restrictions" ADD CONSTRAINT "restrictions_target_id_users_id_fk" FOREIGN KEY ("target_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sermon_outlines" ADD CONSTRAINT "sermon_outlines_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bandmates" ADD CONSTRAINT "bandmates_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bandmates" ADD CONSTRAINT "bandmates_mate_id_users_id_fk" FOREIGN KEY ("mate_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "join_tokens" ADD CONSTRAINT "join_tokens_setlist_id_setlists_id_fk" FOREIGN KEY ("setlist_id") REFERENCES "public"."setlists"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "join_tokens" ADD CONSTRAINT "join_tokens_inviter_id_users_id_fk" FOREIGN KEY ("inviter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lent_songs" ADD CONSTRAINT "lent_songs_setlist_id_setlists_id_fk" FOREIGN KEY ("setlist_id") REFERENCES "public"."setlists"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lent_songs" ADD CONSTRAINT "lent_songs_song_id_songs_id_fk" FOREIGN KEY ("song_id") REFERENCES "public"."songs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lent_songs" ADD CONSTRAINT "lent_songs_lender_id_users_id_fk" FOREIGN KEY ("lender_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "setlist_items" ADD CONSTRAINT "setlist_items_setlist_id_setlists_id_fk" FOREIGN KEY ("setlist_id") REFERENCES "public"."setlists"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "setlist_members" ADD CONSTRAINT "setlist_members_setlist_id_setlists_id_fk" FOREIGN KEY ("setlist_id") REFERENCES "public"."setlists"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "setlist_members" ADD CONSTRAINT "setlist_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "setlists" ADD CONSTRAINT "setlists_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "songs" ADD CONSTRAINT "songs_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "songs" ADD CONSTRAINT "songs_church_id_churches_id_fk" FOREIGN KEY ("church_id") REFERENCES "public"."churches"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stage_states" ADD CONSTRAINT "stage_states_setlist_id_setlists_id_fk" FOREIGN KEY ("setlist_id") REFERENCES "public"."setlists"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stage_states" ADD CONSTRAINT "stage_states_leader_id_users_id_fk" FOREIGN KEY ("leader_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stories" ADD CONSTRAINT "stories_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stories" ADD CONSTRAINT "stories_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_cursors" ADD CONSTRAINT "sync_cursors_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_feed" ADD CONSTRAINT "sync_feed_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_receipts" ADD CONSTRAINT "sync_receipts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trivia_players" ADD CONSTRAINT "trivia_players_code_trivia_rooms_code_fk" FOREIGN KEY ("code") REFERENCES "public"."trivia_rooms"("code") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trivia_players" ADD CONSTRAINT "trivia_players_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trivia_rooms" ADD CONSTRAINT "trivia_rooms_host_id_users_id_fk" FOREIGN KEY ("host_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_image_id_media_id_fk" FOREIGN KEY ("image_id") REFERENCES "public"."media"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_song_id_songs_id_fk" FOREIGN KEY ("song_id") REFERENCES "public"."songs"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reactions" ADD CONSTRAINT "reactions_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reactions" ADD CONSTRAINT "reactions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_church_id_index" ON "users" USING btree ("church_id");--> statement-breakpoint
CREATE UNIQUE INDEX "users_auth_subject_index" ON "users" USING btree ("auth_subject") WHERE "users"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX "cast_sessions_setlist_id_index" ON "cast_sessions" USING btree ("setlist_id");--> statement-breakpoint
CREATE INDEX "harmony_clips_owner_id_created_at_index" ON "harmony_clips" USING btree ("owner_id","created_at");--> statement-breakpoint
CREATE INDEX "harmony_clips_source_id_index" ON "harmony_clips" USING btree ("source_id");--> statement-breakpoint
CREATE INDEX "harmony_clips_result_id_index" ON "harmony_clips" USING btree ("result_id");--> statement-breakpoint
CREATE INDEX "invites_inviter_id_ordinal_index" ON "invites" USING btree ("inviter_id","ordinal");--> statement-breakpoint
CREATE INDEX "favorites_song_id_index" ON "favorites" USING btree ("song_id");--> statement-breakpoint
CREATE INDEX "media_owner_id_index" ON "media" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "media_created_at_index" ON "media" USING btree ("created_at") WHERE "media"."holder" is null;--> statement-breakpoint
CREATE INDEX "decisions_target_id_index" ON "decisions" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "decisions_subject_id_index" ON "decisions" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "decisions_decided_by_index" ON "decisions" USING btree ("decided_by");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_once" ON "reports" USING btree ("reporter_id","target_type","target_id") WHERE target_type <> 'user' or status = 'open';--> statement-breakpoint
CREATE INDEX "reports_target_id_index" ON "reports" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "reports_subject_id_index" ON "reports" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_decided_by_index" ON "reports" USING btree ("decided_by");--> statement-breakpoint
CREATE INDEX "reports_open" ON "reports" USING btree ("ordinal") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "notifications_user_id_ordinal_index" ON "notifications" USING btree ("user_id","ordinal");--> statement-breakpoint
CREATE INDEX "notifications_ref_id_index" ON "notifications" USING btree ("ref_id");--> statement-breakpoint
CREATE INDEX "notifications_actor_id_index" ON "notifications" USING btree ("actor_id");--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_once" ON "notifications" USING btree ("user_id","kind","ref_id","actor_id") WHERE kind in ('reaction', 'follow', 'setlist-joined');--> statement-breakpoint
CREATE UNIQUE INDEX "follows_follower_id_target_user_id_index" ON "follows" USING btree ("follower_id","target_user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "follows_follower_id_target_church_id_index" ON "follows" USING btree ("follower_id","target_church_id");--> statement-breakpoint
CREATE INDEX "follows_target_user_id_ordinal_index" ON "follows" USING btree ("target_user_id","ordinal");--> statement-breakpoint
CREATE INDEX "follows_target_church_id_index" ON "follows" USING btree ("target_church_id");--> statement-breakpoint
CREATE INDEX "restrictions_target_id_index" ON "restrictions" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "sermon_outlines_owner_id_index" ON "sermon_outlines" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "bandmates_mate_id_index" ON "bandmates" USING btree ("mate_id");--> statement-breakpoint
CREATE INDEX "join_tokens_setlist_id_index" ON "join_tokens" USING btree ("setlist_id");--> statement-breakpoint
CREATE INDEX "join_tokens_inviter_id_index" ON "join_tokens" USING btree ("inviter_id");--> statement-breakpoint
CREATE INDEX "lent_songs_song_id_index" ON "lent_songs" USING btree ("song_id");--> statement-breakpoint
CREATE INDEX "lent_songs_lender_id_index" ON "lent_songs" USING btree ("lender_id");--> statement-breakpoint
CREATE INDEX "setlist_items_setlist_id_song_id_index" ON "setlist_items" USING btree ("setlist_id","song_id");--> statement-breakpoint
CREATE INDEX "setlist_members_user_id_index" ON "setlist_members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "setlists_owner_id_index" ON "setlists" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "songs_folded_title_id_index" ON "songs" USING btree ("folded_title","id");--> statement-breakpoint
CREATE INDEX "songs_owner_id_index" ON "songs" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "songs_church_id_index" ON "songs" USING btree ("church_id");--> statement-breakpoint
CREATE INDEX "songs_folded_themes_index" ON "songs" USING gin ("folded_themes");--> statement-breakpoint
CREATE INDEX "songs_terms_index" ON "songs" USING gin ("terms");--> statement-breakpoint
CREATE INDEX "stage_states_leader_id_index" ON "stage_states" USING btree ("leader_id");--> statement-breakpoint
CREATE INDEX "stories_author_id_index" ON "stories" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "stories_media_id_index" ON "stories" USING btree ("media_id");--> statement-breakpoint
CREATE INDEX "stories_expires_at_index" ON "stories" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sync_feed_user_id_version_index" ON "sync_feed" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "sync_receipts_received_at_index" ON "sync_receipts" USING brin ("received_at");--> statement-breakpoint
CREATE INDEX "trivia_players_user_id_index" ON "trivia_players" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "trivia_rooms_host_id_index" ON "trivia_rooms" USING btree ("host_id");--> statement-breakpoint
CREATE INDEX "comments_post_id_ordinal_index" ON "comments" USING btree ("post_id","ordinal");--> statement-breakpoint
CREATE INDEX "comments_author_id_index" ON "comments" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "posts_author_id_ordinal_status_index" ON "posts" USING btree ("author_id","ordinal","status");--> statement-breakpoint
CREATE INDEX "posts_image_id_index" ON "posts" USING btree ("image_id") WHERE "posts"."image_id" is not null;--> statement-breakpoint
CREATE INDEX "posts_song_id_index" ON "posts" USING btree ("song_id") WHERE "posts"."song_id" is not null;--> statement-breakpoint
CREATE INDEX "reactions_user_id_index" ON "reactions" USING btree ("user_id");
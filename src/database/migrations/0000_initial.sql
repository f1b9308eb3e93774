CREATE TABLE `boxes` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`change_id` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`dirty` integer NOT NULL,
	`unseen` integer DEFAULT false NOT NULL,
	`location_id` text NOT NULL,
	`created_at` integer NOT NULL,
	`name` text NOT NULL,
	`shelf` text NOT NULL,
	`sort_key` text NOT NULL,
	`search_name` text NOT NULL,
	`search_text` text NOT NULL,
	`description` text NOT NULL,
	`notes` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `boxes_by_location` ON `boxes` (`location_id`,`deleted`,`sort_key`,`id`);--> statement-breakpoint
CREATE INDEX `dirty_boxes` ON `boxes` (`id`) WHERE dirty = 1;--> statement-breakpoint
CREATE TABLE `label_references` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`change_id` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`dirty` integer NOT NULL,
	`unseen` integer DEFAULT false NOT NULL,
	`file_name` text,
	`upload_state` text DEFAULT 'local' NOT NULL,
	`method` text NOT NULL,
	`qr_payload` text,
	`icon_key` text,
	`reference_image_id` text,
	`visual_hash` text,
	`text` text,
	`normalized_text` text,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `dirty_label_references` ON `label_references` (`id`) WHERE dirty = 1;--> statement-breakpoint
CREATE INDEX `label_references_by_text` ON `label_references` (`search_text`,`deleted`,`id`) WHERE search_text <> '';--> statement-breakpoint
CREATE INDEX `label_references_by_image` ON `label_references` (`reference_image_id`) WHERE reference_image_id is not null;--> statement-breakpoint
CREATE TABLE `locations` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`change_id` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`dirty` integer NOT NULL,
	`unseen` integer DEFAULT false NOT NULL,
	`space_id` text NOT NULL,
	`sort_order` integer NOT NULL,
	`name` text NOT NULL,
	`search_text` text NOT NULL,
	`note` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `locations_by_space` ON `locations` (`space_id`,`sort_order`,`id`);--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`change_id` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`dirty` integer NOT NULL,
	`unseen` integer DEFAULT false NOT NULL,
	`file_name` text,
	`upload_state` text DEFAULT 'local' NOT NULL,
	`box_id` text NOT NULL,
	`sort_order` integer NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `photos_by_box` ON `photos` (`box_id`,`sort_order`,`id`);--> statement-breakpoint
CREATE INDEX `dirty_photos` ON `photos` (`id`) WHERE dirty = 1;--> statement-breakpoint
CREATE INDEX `photos_without_file` ON `photos` (`id`) WHERE file_name is null;--> statement-breakpoint
CREATE TABLE `spaces` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`change_id` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`dirty` integer NOT NULL,
	`unseen` integer DEFAULT false NOT NULL,
	`name` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `box_base_versions` (
	`box_id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`location_id` text NOT NULL,
	`shelf` text NOT NULL,
	`description` text NOT NULL,
	`notes` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `box_conflicts` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`box_id` text NOT NULL,
	`field` text NOT NULL,
	`text` text NOT NULL,
	`origin` text NOT NULL,
	`edited_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `box_conflicts_box_id` ON `box_conflicts` (`box_id`);--> statement-breakpoint
CREATE TABLE `sync_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`user_id` text,
	`email` text,
	`owner_user_id` text,
	`owner_email` text,
	`enabled` integer DEFAULT false NOT NULL,
	`stop_reason` text,
	`last_error` text,
	`last_push_at` integer,
	`last_pull_at` integer,
	`sync_epoch` text,
	`cursor` integer DEFAULT 0 NOT NULL,
	`purged_through` integer DEFAULT 0 NOT NULL,
	`full_pull_status` text,
	`server_offset_ms` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `unacknowledged_changes` (
	`box_id` text PRIMARY KEY NOT NULL,
	`change_id` text NOT NULL
);

CREATE TABLE `rate_limits` (
	`key` varchar(255) NOT NULL,
	`points` int NOT NULL DEFAULT 0,
	`expire` bigint unsigned,
	CONSTRAINT `rate_limits_key` PRIMARY KEY(`key`)
);
--> statement-breakpoint
CREATE TABLE `deleted_users` (
	`id` binary(16) NOT NULL,
	CONSTRAINT `deleted_users_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `password_resets` (
	`user_id` binary(16) NOT NULL,
	`code_hash` varbinary(64) NOT NULL,
	`expires_at` datetime(3) NOT NULL,
	CONSTRAINT `password_resets_user_id` PRIMARY KEY(`user_id`)
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` binary(16) NOT NULL,
	`user_id` binary(16) NOT NULL,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `sessions_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `users` (
	`id` binary(16) NOT NULL,
	`email` varbinary(254) NOT NULL,
	`password_hash` varchar(255) NOT NULL,
	`display_name` varchar(40) NOT NULL,
	`display_currency` enum('USD','EUR','GBP','CAD','AUD','NZD','CHF','SEK','DKK','NOK','PLN','JPY'),
	`sync_version` bigint unsigned NOT NULL DEFAULT 0,
	`rules_accepted_at` datetime(3),
	`suspended_at` datetime(3),
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `users_id` PRIMARY KEY(`id`),
	CONSTRAINT `users_email_unique` UNIQUE(`email`)
);
--> statement-breakpoint
CREATE TABLE `catalog_bag_codes` (
	`code` varbinary(64) NOT NULL,
	`item_id` binary(16) NOT NULL,
	`boxed_set_id` binary(16),
	`series_number` varchar(64) NOT NULL,
	`series_name` varchar(500) NOT NULL,
	`is_confirmed` boolean NOT NULL,
	CONSTRAINT `catalog_bag_codes_code` PRIMARY KEY(`code`)
);
--> statement-breakpoint
CREATE TABLE `catalog_color_mappings` (
	`external_system` enum('BL','BS','LD','LE') NOT NULL,
	`external_id` varchar(64) NOT NULL,
	`is_import_id` boolean NOT NULL,
	`is_export_id` boolean NOT NULL,
	`color_id` int NOT NULL,
	`external_names` mediumtext NOT NULL,
	CONSTRAINT `catalog_color_mappings_pk` PRIMARY KEY(`external_system`,`external_id`,`color_id`)
);
--> statement-breakpoint
CREATE TABLE `catalog_colors` (
	`id` int NOT NULL,
	`name` varchar(500) NOT NULL,
	`rgb` varchar(6) NOT NULL,
	`is_transparent` boolean NOT NULL,
	CONSTRAINT `catalog_colors_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `catalog_elements` (
	`element_id` varchar(64) NOT NULL,
	`item_id` binary(16) NOT NULL,
	`color_id` int NOT NULL,
	`design_id` varchar(64),
	CONSTRAINT `catalog_elements_element_id` PRIMARY KEY(`element_id`)
);
--> statement-breakpoint
CREATE TABLE `catalog_item_mappings` (
	`external_system` enum('BL','BS','LD','LE') NOT NULL,
	`external_id` varchar(64) NOT NULL,
	`is_import_id` boolean NOT NULL,
	`is_export_id` boolean NOT NULL,
	`item_id` binary(16) NOT NULL,
	`item_type` enum('set','minifig','part') NOT NULL,
	CONSTRAINT `catalog_item_mappings_pk` PRIMARY KEY(`external_system`,`external_id`,`item_id`)
);
--> statement-breakpoint
CREATE TABLE `catalog_items` (
	`item_key` int NOT NULL,
	`id` binary(16) NOT NULL,
	`type` enum('set','minifig','part') NOT NULL,
	`number` varchar(64) NOT NULL,
	`name` varchar(500) NOT NULL,
	`theme` varchar(100),
	`subthemes` varchar(500),
	`year` smallint,
	`pieces` int,
	`image_url` varchar(500),
	`is_listed` boolean NOT NULL,
	`mold_group_key` int,
	`contents` mediumtext,
	`color_variants` mediumtext,
	CONSTRAINT `catalog_items_item_key` PRIMARY KEY(`item_key`),
	CONSTRAINT `catalog_items_id_unique` UNIQUE(`id`)
);
--> statement-breakpoint
CREATE TABLE `catalog_state` (
	`id` int NOT NULL,
	`version` binary(16) NOT NULL,
	CONSTRAINT `catalog_state_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `copies` (
	`id` binary(16) NOT NULL,
	`user_id` binary(16) NOT NULL,
	`item_id` binary(16) NOT NULL,
	`color_id` int,
	`quantity` int NOT NULL,
	`sealed` boolean NOT NULL,
	`box_condition` enum('none','poor','fair','good','mint'),
	`instructions_present` boolean,
	`completeness` enum('complete','incomplete','unknown') NOT NULL,
	`missing_parts_note` varchar(1000),
	`missing_parts` mediumtext NOT NULL,
	`wear_grade` tinyint,
	`yellowing` boolean,
	`stickers_applied` boolean,
	`is_kept_built` boolean NOT NULL,
	`purchase_price` decimal(12,2),
	`purchase_currency` char(3),
	`purchase_date` date,
	`location` varchar(200),
	`notes` varchar(2000) NOT NULL,
	`sold_at` date,
	`sale_price` decimal(12,2),
	`sale_currency` char(3),
	`is_sale_shared` boolean NOT NULL,
	`photo_ids` mediumtext NOT NULL,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `copies_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `moc_search_terms` (
	`term` varbinary(96) NOT NULL,
	`published_at` datetime(3) NOT NULL,
	`moc_id` binary(16) NOT NULL,
	CONSTRAINT `moc_search_terms_term_published_at_moc_id_pk` PRIMARY KEY(`term`,`published_at`,`moc_id`)
);
--> statement-breakpoint
CREATE TABLE `deleted_media_files` (
	`user_id` binary(16) NOT NULL,
	`id` binary(16) NOT NULL,
	CONSTRAINT `deleted_media_files_user_id_id_pk` PRIMARY KEY(`user_id`,`id`)
);
--> statement-breakpoint
CREATE TABLE `media_deletion_queue` (
	`object_key` varbinary(64) NOT NULL,
	`delete_after` datetime(3),
	CONSTRAINT `media_deletion_queue_object_key` PRIMARY KEY(`object_key`)
);
--> statement-breakpoint
CREATE TABLE `media_files` (
	`id` binary(16) NOT NULL,
	`user_id` binary(16) NOT NULL,
	`owner_type` enum('copy','moc') NOT NULL,
	`owner_id` binary(16) NOT NULL,
	`media_role` enum('photo','instruction') NOT NULL,
	`sync_version` bigint unsigned NOT NULL,
	`object_key` varbinary(64) NOT NULL,
	`kind` enum('image','pdf') NOT NULL,
	`size_bytes` bigint unsigned NOT NULL,
	`width` smallint,
	`height` smallint,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `media_files_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `mocs` (
	`id` binary(16) NOT NULL,
	`user_id` binary(16) NOT NULL,
	`title` varchar(80) NOT NULL,
	`description` varchar(4000) NOT NULL,
	`visibility` enum('private','published') NOT NULL,
	`visibility_updated_at` datetime(3) NOT NULL,
	`published_at` datetime(3),
	`part_count` int NOT NULL,
	`parts` mediumtext NOT NULL,
	`photo_ids` mediumtext NOT NULL,
	`instruction_ids` mediumtext NOT NULL,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `mocs_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `abuse_reports` (
	`id` int unsigned AUTO_INCREMENT NOT NULL,
	`moc_id` binary(16) NOT NULL,
	`reporter_id` binary(16) NOT NULL,
	`reason` enum('inappropriate','copyright','spam','other') NOT NULL,
	`details` varchar(1000) NOT NULL,
	`reported_at` datetime(3) NOT NULL,
	`resolved_at` datetime(3),
	CONSTRAINT `abuse_reports_id` PRIMARY KEY(`id`),
	CONSTRAINT `abuse_reports_by_moc` UNIQUE(`moc_id`,`reporter_id`)
);
--> statement-breakpoint
CREATE TABLE `blocked_users` (
	`user_id` binary(16) NOT NULL,
	`blocked_user_id` binary(16) NOT NULL,
	`blocked_at` datetime(3) NOT NULL,
	CONSTRAINT `blocked_users_user_id_blocked_user_id_pk` PRIMARY KEY(`user_id`,`blocked_user_id`)
);
--> statement-breakpoint
CREATE TABLE `moc_takedowns` (
	`moc_id` binary(16) NOT NULL,
	`user_id` binary(16) NOT NULL,
	`taken_down_at` datetime(3) NOT NULL,
	CONSTRAINT `moc_takedowns_moc_id` PRIMARY KEY(`moc_id`)
);
--> statement-breakpoint
CREATE TABLE `sync_epochs` (
	`id` tinyint NOT NULL,
	`epoch` binary(16) NOT NULL,
	CONSTRAINT `sync_epochs_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `sync_records` (
	`record_type` enum('copy','moc','wishlistEntry') NOT NULL,
	`id` binary(16) NOT NULL,
	`user_id` binary(16) NOT NULL,
	`sync_version` bigint unsigned NOT NULL,
	`updated_at` datetime(3) NOT NULL,
	`deleted_at` datetime(3),
	`content_bytes` int unsigned NOT NULL,
	CONSTRAINT `sync_records_record_type_id_pk` PRIMARY KEY(`record_type`,`id`)
);
--> statement-breakpoint
CREATE TABLE `exchange_rate_imports` (
	`id` int AUTO_INCREMENT NOT NULL,
	`imported_at` datetime(3) NOT NULL,
	CONSTRAINT `exchange_rate_imports_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `exchange_rates` (
	`currency` char(3) NOT NULL,
	`rate_date` date NOT NULL,
	`units_per_euro` decimal(20,10) NOT NULL,
	CONSTRAINT `exchange_rates_key` PRIMARY KEY(`currency`,`rate_date`)
);
--> statement-breakpoint
CREATE TABLE `sale_observations` (
	`id` binary(16) NOT NULL,
	`item_id` binary(16) NOT NULL,
	`grade` enum('used','new_sealed') NOT NULL,
	`price` decimal(14,4) NOT NULL,
	`currency` char(3) NOT NULL,
	`sold_at` date NOT NULL,
	`source` varchar(60) NOT NULL,
	CONSTRAINT `sale_observations_key` PRIMARY KEY(`item_id`,`sold_at`,`id`)
);
--> statement-breakpoint
CREATE TABLE `value_computations` (
	`computed_at` datetime(3) NOT NULL,
	CONSTRAINT `value_computations_computed_at` PRIMARY KEY(`computed_at`)
);
--> statement-breakpoint
CREATE TABLE `value_ranges` (
	`item_id` binary(16) NOT NULL,
	`currency` char(3) NOT NULL,
	`grade_ranges` mediumtext NOT NULL,
	CONSTRAINT `value_ranges_key` PRIMARY KEY(`currency`,`item_id`)
);
--> statement-breakpoint
CREATE TABLE `wishlist_entries` (
	`id` binary(16) NOT NULL,
	`user_id` binary(16) NOT NULL,
	`item_id` binary(16) NOT NULL,
	`notes` varchar(2000) NOT NULL,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `wishlist_entries_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
ALTER TABLE `password_resets` ADD CONSTRAINT `password_resets_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `sessions` ADD CONSTRAINT `sessions_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `copies` ADD CONSTRAINT `copies_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `moc_search_terms` ADD CONSTRAINT `moc_search_terms_moc_id_mocs_id_fk` FOREIGN KEY (`moc_id`) REFERENCES `mocs`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `deleted_media_files` ADD CONSTRAINT `deleted_media_files_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `media_files` ADD CONSTRAINT `media_files_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `mocs` ADD CONSTRAINT `mocs_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `abuse_reports` ADD CONSTRAINT `abuse_reports_moc_id_mocs_id_fk` FOREIGN KEY (`moc_id`) REFERENCES `mocs`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `abuse_reports` ADD CONSTRAINT `abuse_reports_reporter_id_users_id_fk` FOREIGN KEY (`reporter_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `blocked_users` ADD CONSTRAINT `blocked_users_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `blocked_users` ADD CONSTRAINT `blocked_users_blocked_user_id_users_id_fk` FOREIGN KEY (`blocked_user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `moc_takedowns` ADD CONSTRAINT `moc_takedowns_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `sync_records` ADD CONSTRAINT `sync_records_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `wishlist_entries` ADD CONSTRAINT `wishlist_entries_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX `catalog_elements_design` ON `catalog_elements` (`design_id`);--> statement-breakpoint
CREATE INDEX `catalog_item_mappings_item` ON `catalog_item_mappings` (`item_id`);--> statement-breakpoint
CREATE INDEX `copies_user_item` ON `copies` (`user_id`,`item_id`);--> statement-breakpoint
CREATE INDEX `copies_shared_sales` ON `copies` (`is_sale_shared`);--> statement-breakpoint
CREATE INDEX `moc_search_terms_by_moc` ON `moc_search_terms` (`moc_id`);--> statement-breakpoint
CREATE INDEX `media_deletion_queue_by_time` ON `media_deletion_queue` (`delete_after`);--> statement-breakpoint
CREATE INDEX `media_files_by_owner` ON `media_files` (`owner_id`,`user_id`,`owner_type`,`media_role`,`sync_version`);--> statement-breakpoint
CREATE INDEX `media_files_by_user` ON `media_files` (`user_id`,`size_bytes`);--> statement-breakpoint
CREATE INDEX `mocs_gallery` ON `mocs` (`visibility`,`published_at`,`id`);--> statement-breakpoint
CREATE INDEX `abuse_reports_by_resolution` ON `abuse_reports` (`resolved_at`,`reported_at`);--> statement-breakpoint
CREATE INDEX `sync_records_changes` ON `sync_records` (`user_id`,`record_type`,`sync_version`,`id`,`updated_at`,`deleted_at`,`content_bytes`);--> statement-breakpoint
CREATE INDEX `wishlist_entries_user_item` ON `wishlist_entries` (`user_id`,`item_id`);
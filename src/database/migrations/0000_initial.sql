CREATE TABLE `adapter_profiles` (
	`vehicle_id` text PRIMARY KEY NOT NULL,
	`protocol` text NOT NULL,
	`supported_pids` text NOT NULL,
	`supports_multi_pid` integer NOT NULL,
	FOREIGN KEY (`vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `expenses` (
	`id` text PRIMARY KEY NOT NULL,
	`trip_id` text,
	`vehicle_id` text NOT NULL,
	`purpose` text NOT NULL,
	`date` text NOT NULL,
	`category` text NOT NULL,
	`amount` integer NOT NULL,
	`currency` text NOT NULL,
	`station` text,
	`photo_path` text,
	`source` text NOT NULL,
	`created_at` integer NOT NULL,
	`volume_l` integer,
	`price_per_litre` integer,
	`grade` text,
	`odometer_km` integer,
	`is_full_tank` integer DEFAULT false NOT NULL,
	`has_missed_fill` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `expenses_by_date` ON `expenses` (`date`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `expenses_by_vehicle` ON `expenses` (`vehicle_id`,`category`,`date`,`created_at`);--> statement-breakpoint
CREATE INDEX `expenses_by_trip` ON `expenses` (`trip_id`);--> statement-breakpoint
CREATE INDEX `expenses_by_photo` ON `expenses` (`photo_path`);--> statement-breakpoint
CREATE TABLE `favourite_brands` (
	`brand` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `favourite_stations` (
	`station_id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`brand` text
);
--> statement-breakpoint
CREATE TABLE `feedback` (
	`id` text PRIMARY KEY NOT NULL,
	`text` text NOT NULL,
	`app_version` text NOT NULL,
	`status` text NOT NULL,
	`created_at` integer NOT NULL,
	`sent_at` integer
);
--> statement-breakpoint
CREATE TABLE `fuel_prices` (
	`id` integer PRIMARY KEY NOT NULL,
	`grade` text NOT NULL,
	`price_per_litre` integer NOT NULL,
	`currency` text NOT NULL,
	`effective_at` integer NOT NULL,
	`date` text NOT NULL,
	`source` text NOT NULL,
	`expense_id` text,
	FOREIGN KEY (`expense_id`) REFERENCES `expenses`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `fuel_prices_by_grade` ON `fuel_prices` (`grade`,`effective_at`);--> statement-breakpoint
CREATE INDEX `fuel_prices_by_expense` ON `fuel_prices` (`expense_id`);--> statement-breakpoint
CREATE TABLE `mileage_rates` (
	`start_date` text PRIMARY KEY NOT NULL,
	`tax_year_start` text NOT NULL,
	`amount_per_unit` integer NOT NULL,
	`unit` text NOT NULL,
	`currency` text NOT NULL,
	`tier_threshold` integer,
	`tier_amount_per_unit` integer,
	`tier_scope` text
);
--> statement-breakpoint
CREATE TABLE `pending_photos` (
	`photo_path` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `planned_routes` (
	`handed_off_at` integer PRIMARY KEY NOT NULL,
	`destination_label` text NOT NULL,
	`destination_lat` real NOT NULL,
	`destination_lng` real NOT NULL,
	`distance_km` integer NOT NULL,
	`toll_price` integer,
	`currency` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `recorder_checkpoints` (
	`id` integer PRIMARY KEY NOT NULL,
	`state` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `trip_samples` (
	`recorded_at` integer NOT NULL,
	`rpm` real,
	`speed_kmh` integer,
	`fuel_rate_lph` real,
	`fuel_rate_grams_per_second` real,
	`airflow_grams_per_second` real,
	`absolute_load_percent` real,
	`odometer_km` real
);
--> statement-breakpoint
CREATE TABLE `saved_locations` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`lat` real NOT NULL,
	`lng` real NOT NULL
);
--> statement-breakpoint
CREATE INDEX `saved_locations_by_position` ON `saved_locations` (`lat`,`lng`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`units` text NOT NULL,
	`currency` text NOT NULL,
	`country` text NOT NULL,
	`active_vehicle_id` text,
	`auto_connect` integer DEFAULT true NOT NULL,
	`is_crash_reporting_enabled` integer DEFAULT true NOT NULL,
	`last_backup_at` integer,
	FOREIGN KEY (`active_vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE TABLE `trips` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicle_id` text NOT NULL,
	`start_at` integer NOT NULL,
	`end_at` integer NOT NULL,
	`date` text NOT NULL,
	`source` text NOT NULL,
	`review_state` text NOT NULL,
	`purpose` text NOT NULL,
	`reason` text,
	`notes` text,
	`distance_km` integer NOT NULL,
	`start_odometer_km` integer,
	`end_odometer_km` integer,
	`start_lat` real,
	`start_lng` real,
	`end_lat` real,
	`end_lng` real,
	`start_label` text,
	`end_label` text,
	`fuel_l` integer NOT NULL,
	`fuel_method` text NOT NULL,
	`fuel_signal_km` integer DEFAULT 0 NOT NULL,
	`uncorrected_airflow_fuel_l` integer NOT NULL,
	`airflow_fuel_l` integer NOT NULL,
	`fuel_grade` text NOT NULL,
	`rated_l_per100` integer NOT NULL,
	`baseline_fuel_l` integer NOT NULL,
	`co2_kg` integer NOT NULL,
	`engine_on_seconds` integer NOT NULL,
	`green_band_seconds` integer NOT NULL,
	`planned_toll_price` integer,
	`planned_toll_currency` text,
	`price_per_litre` integer,
	`currency` text,
	`cost` integer GENERATED ALWAYS AS (fuel_l * (price_per_litre / 1000000) + (fuel_l * (price_per_litre % 1000000) + 500000) / 1000000) STORED,
	`baseline_cost` integer GENERATED ALWAYS AS (baseline_fuel_l * (price_per_litre / 1000000) + (baseline_fuel_l * (price_per_litre % 1000000) + 500000) / 1000000) STORED,
	FOREIGN KEY (`vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `trips_by_date` ON `trips` (`date`,`start_at`,`id`);--> statement-breakpoint
CREATE INDEX `trips_by_vehicle` ON `trips` (`vehicle_id`,`date`);--> statement-breakpoint
CREATE INDEX `trips_by_grade` ON `trips` (`fuel_grade`,`start_at`);--> statement-breakpoint
CREATE INDEX `trips_by_purpose` ON `trips` (`purpose`,`date`,`start_at`,`id`);--> statement-breakpoint
CREATE INDEX `trips_to_review` ON `trips` (`date`,`start_at`,`id`) WHERE trips.review_state <> 'reviewed';--> statement-breakpoint
CREATE INDEX `trips_incomplete` ON `trips` (`purpose`,`date`,`start_at`,`id`) WHERE (trips.purpose = 'business' and trips.review_state <> 'unconfirmed' and (trips.review_state <> 'reviewed' or trips.end_label is null or trips.reason is null));--> statement-breakpoint
CREATE INDEX `trips_sums` ON `trips` (`vehicle_id`,`currency`,`review_state`,`fuel_method`,`distance_km`,`fuel_l`,`co2_kg`,`cost`,`baseline_cost`);--> statement-breakpoint
CREATE INDEX `trips_by_start` ON `trips` (`start_lat`,`start_lng`);--> statement-breakpoint
CREATE INDEX `trips_by_end` ON `trips` (`end_lat`,`end_lng`);--> statement-breakpoint
CREATE TABLE `vehicles` (
	`id` text PRIMARY KEY NOT NULL,
	`nickname` text NOT NULL,
	`year` integer NOT NULL,
	`make` text NOT NULL,
	`model` text NOT NULL,
	`trim` text,
	`is_custom` integer NOT NULL,
	`fuel_grade` text NOT NULL,
	`rated_l_per100` integer NOT NULL,
	`tank_l` integer NOT NULL,
	`displacement_l` integer,
	`default_purpose` text NOT NULL,
	`adapter_id` text,
	`adapter_name` text,
	`green_min_rpm` integer NOT NULL,
	`green_max_rpm` integer NOT NULL,
	`fuel_correction_factor` integer NOT NULL,
	`is_archived` integer NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `vehicles_by_adapter` ON `vehicles` (`adapter_id`);
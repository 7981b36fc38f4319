import django.db.models.deletion
import django.db.models.expressions
import django.db.models.functions.comparison
import django.db.models.functions.math
import django.db.models.functions.text
import django.utils.timezone
import uuid
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
        ('auth', '0012_alter_user_first_name_max_length'),
    ]

    operations = [
        migrations.CreateModel(
            name='AddressImport',
            fields=[
                ('id', models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name='ID')),
                ('source', models.CharField(max_length=255)),
                ('is_complete', models.BooleanField(default=False)),
            ],
        ),
        migrations.CreateModel(
            name='CellVersion',
            fields=[
                ('grid_cell', models.IntegerField(primary_key=True, serialize=False)),
                ('version', models.DateTimeField()),
            ],
        ),
        migrations.CreateModel(
            name='EmailVerification',
            fields=[
                ('id', models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name='ID')),
                ('email', models.EmailField(max_length=254, unique=True)),
                ('code_hash', models.CharField(blank=True, max_length=64)),
                ('code_expires_at', models.DateTimeField(default=django.utils.timezone.now)),
                ('failed_attempt_count', models.PositiveSmallIntegerField(default=0)),
                ('locked_until', models.DateTimeField(default=django.utils.timezone.now)),
                ('request_count', models.PositiveSmallIntegerField(default=0)),
                ('request_window_ends_at', models.DateTimeField(db_index=True, default=django.utils.timezone.now)),
            ],
        ),
        migrations.CreateModel(
            name='Report',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('target_type', models.CharField(choices=[('truck', 'Truck'), ('news', 'News'), ('event', 'Event')], max_length=16)),
                ('target_id', models.UUIDField(db_index=True)),
                ('target_text', models.TextField(help_text='The content as it read when it was reported.')),
                ('reason', models.CharField(choices=[('incorrect', 'Incorrect'), ('spam', 'Spam'), ('offensive', 'Offensive'), ('illegal', 'Illegal'), ('other', 'Other')], max_length=16)),
                ('comment', models.TextField(blank=True, max_length=1000)),
                ('status', models.CharField(choices=[('open', 'Open'), ('content_removed', 'Content Removed'), ('dismissed', 'Dismissed')], default='open', max_length=16)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('resolved_at', models.DateTimeField(blank=True, null=True)),
            ],
        ),
        migrations.CreateModel(
            name='Tombstone',
            fields=[
                ('id', models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name='ID')),
                ('lat', models.FloatField()),
                ('lng', models.FloatField()),
                ('grid_cell', models.GeneratedField(db_persist=True, expression=django.db.models.functions.comparison.Cast(django.db.models.expressions.CombinedExpression(django.db.models.expressions.CombinedExpression(django.db.models.functions.math.Floor(django.db.models.expressions.CombinedExpression(django.db.models.expressions.CombinedExpression(models.F('lat'), '+', models.Value(90)), '*', models.Value(2))), '*', models.Value(721)), '+', django.db.models.functions.math.Floor(django.db.models.expressions.CombinedExpression(django.db.models.expressions.CombinedExpression(models.F('lng'), '+', models.Value(180)), '*', models.Value(2)))), models.IntegerField()), output_field=models.IntegerField())),
                ('collection', models.CharField(choices=[('trucks', 'Trucks'), ('appearances', 'Appearances'), ('events', 'Events'), ('participations', 'Participations'), ('news', 'News')], max_length=16)),
                ('record_id', models.UUIDField()),
                ('created_at', models.DateTimeField(db_index=True)),
            ],
            options={
                'abstract': False,
            },
        ),
        migrations.CreateModel(
            name='User',
            fields=[
                ('password', models.CharField(max_length=128, verbose_name='password')),
                ('last_login', models.DateTimeField(blank=True, null=True, verbose_name='last login')),
                ('is_superuser', models.BooleanField(default=False, help_text='Designates that this user has all permissions without explicitly assigning them.', verbose_name='superuser status')),
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('email', models.EmailField(max_length=254, unique=True)),
                ('is_active', models.BooleanField(default=True, help_text='Cleared to suspend the account.')),
                ('is_staff', models.BooleanField(default=False)),
                ('is_operator', models.BooleanField(default=False)),
                ('is_organiser', models.BooleanField(default=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('terms_accepted_at', models.DateTimeField(blank=True, null=True)),
                ('has_saved_settings', models.BooleanField(default=False)),
                ('language', models.CharField(choices=[('en', 'English'), ('de', 'Deutsch')], default='en', max_length=2)),
                ('timezone', models.CharField(default='UTC', max_length=64)),
                ('radius_km', models.PositiveSmallIntegerField(default=10)),
                ('home_town_name', models.CharField(blank=True, max_length=200)),
                ('home_town_lat', models.FloatField(blank=True, null=True)),
                ('home_town_lng', models.FloatField(blank=True, null=True)),
                ('home_town_country_code', models.CharField(blank=True, max_length=2)),
                ('home_town_place_id', models.CharField(blank=True, max_length=64)),
                ('alerts_on', models.BooleanField(default=False)),
                ('alerts_favourites_only', models.BooleanField(default=False)),
                ('quiet_from', models.TimeField(blank=True, null=True)),
                ('quiet_to', models.TimeField(blank=True, null=True)),
                ('alert_lat', models.FloatField(blank=True, null=True)),
                ('alert_lng', models.FloatField(blank=True, null=True)),
                ('groups', models.ManyToManyField(blank=True, help_text='The groups this user belongs to. A user will get all permissions granted to each of their groups.', related_name='user_set', related_query_name='user', to='auth.group', verbose_name='groups')),
                ('user_permissions', models.ManyToManyField(blank=True, help_text='Specific permissions for this user.', related_name='user_set', related_query_name='user', to='auth.permission', verbose_name='user permissions')),
            ],
        ),
        migrations.CreateModel(
            name='DeviceSession',
            fields=[
                ('id', models.UUIDField(primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('expires_at', models.DateTimeField(db_index=True)),
                ('user', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='sessions', to=settings.AUTH_USER_MODEL)),
            ],
        ),
        migrations.CreateModel(
            name='Event',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('updated_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('lat', models.FloatField()),
                ('lng', models.FloatField()),
                ('grid_cell', models.GeneratedField(db_persist=True, expression=django.db.models.functions.comparison.Cast(django.db.models.expressions.CombinedExpression(django.db.models.expressions.CombinedExpression(django.db.models.functions.math.Floor(django.db.models.expressions.CombinedExpression(django.db.models.expressions.CombinedExpression(models.F('lat'), '+', models.Value(90)), '*', models.Value(2))), '*', models.Value(721)), '+', django.db.models.functions.math.Floor(django.db.models.expressions.CombinedExpression(django.db.models.expressions.CombinedExpression(models.F('lng'), '+', models.Value(180)), '*', models.Value(2)))), models.IntegerField()), output_field=models.IntegerField())),
                ('name', models.CharField(max_length=120)),
                ('description', models.TextField(blank=True, max_length=2000)),
                ('address', models.CharField(max_length=200)),
                ('timezone', models.CharField(max_length=64)),
                ('start_date', models.DateField()),
                ('end_date', models.DateField()),
                ('status', models.CharField(choices=[('draft', 'Draft'), ('published', 'Published'), ('cancelled', 'Cancelled')], default='draft', max_length=16)),
                ('moderated_at', models.DateTimeField(blank=True, null=True)),
                ('ends_at', models.DateTimeField(editable=False)),
                ('organiser', models.ForeignKey(null=True, on_delete=django.db.models.deletion.SET_NULL, related_name='events', to=settings.AUTH_USER_MODEL)),
            ],
        ),
        migrations.CreateModel(
            name='Appearance',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('updated_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('lat', models.FloatField()),
                ('lng', models.FloatField()),
                ('grid_cell', models.GeneratedField(db_persist=True, expression=django.db.models.functions.comparison.Cast(django.db.models.expressions.CombinedExpression(django.db.models.expressions.CombinedExpression(django.db.models.functions.math.Floor(django.db.models.expressions.CombinedExpression(django.db.models.expressions.CombinedExpression(models.F('lat'), '+', models.Value(90)), '*', models.Value(2))), '*', models.Value(721)), '+', django.db.models.functions.math.Floor(django.db.models.expressions.CombinedExpression(django.db.models.expressions.CombinedExpression(models.F('lng'), '+', models.Value(180)), '*', models.Value(2)))), models.IntegerField()), output_field=models.IntegerField())),
                ('start', models.DateTimeField()),
                ('end', models.DateTimeField()),
                ('timezone', models.CharField(max_length=64)),
                ('address', models.CharField(max_length=200)),
                ('place_label', models.CharField(blank=True, max_length=120, null=True)),
                ('note', models.CharField(blank=True, max_length=200, null=True)),
                ('series_id', models.UUIDField(blank=True, db_index=True, null=True)),
                ('status', models.CharField(choices=[('scheduled', 'Scheduled'), ('cancelled', 'Cancelled')], default='scheduled', max_length=16)),
                ('cancelled_at', models.DateTimeField(blank=True, null=True)),
                ('checked_in_at', models.DateTimeField(blank=True, null=True)),
                ('delay_minutes', models.PositiveSmallIntegerField(blank=True, null=True)),
                ('sold_out_at', models.DateTimeField(blank=True, null=True)),
                ('series_index', models.PositiveSmallIntegerField(blank=True, help_text='The week number within the series.', null=True)),
                ('cancellation_id', models.UUIDField(blank=True, db_index=True, help_text='The action that an undo reverts.', null=True)),
                ('planned_end', models.DateTimeField(blank=True, help_text='The end before the operator ended it early.', null=True)),
                ('event', models.ForeignKey(blank=True, null=True, on_delete=django.db.models.deletion.PROTECT, related_name='appearances', to='foodtrucks.event')),
            ],
        ),
        migrations.CreateModel(
            name='AlertLog',
            fields=[
                ('id', models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name='ID')),
                ('sent_at', models.DateTimeField(db_index=True, default=django.utils.timezone.now)),
                ('user', models.ForeignKey(db_index=False, on_delete=django.db.models.deletion.CASCADE, related_name='alert_logs', to=settings.AUTH_USER_MODEL)),
                ('appearance', models.ForeignKey(null=True, on_delete=django.db.models.deletion.SET_NULL, related_name='+', to='foodtrucks.appearance')),
                ('event', models.ForeignKey(blank=True, null=True, on_delete=django.db.models.deletion.SET_NULL, related_name='+', to='foodtrucks.event')),
            ],
        ),
        migrations.CreateModel(
            name='Image',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('file', models.FileField(upload_to='images')),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('uploader', models.ForeignKey(null=True, on_delete=django.db.models.deletion.SET_NULL, related_name='images', to=settings.AUTH_USER_MODEL)),
            ],
        ),
        migrations.AddField(
            model_name='event',
            name='image',
            field=models.ForeignKey(blank=True, null=True, on_delete=django.db.models.deletion.PROTECT, related_name='+', to='foodtrucks.image'),
        ),
        migrations.CreateModel(
            name='OpeningHours',
            fields=[
                ('id', models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name='ID')),
                ('date', models.DateField()),
                ('opens_at', models.TimeField()),
                ('closes_at', models.TimeField()),
                ('event', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='opening_hours', to='foodtrucks.event')),
            ],
            options={
                'verbose_name_plural': 'opening hours',
                'ordering': ['date'],
            },
        ),
        migrations.CreateModel(
            name='Passkey',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('credential_id', models.TextField(help_text='In base64url.', unique=True)),
                ('public_key', models.BinaryField()),
                ('sign_count', models.PositiveBigIntegerField()),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('last_used_at', models.DateTimeField(blank=True, null=True)),
                ('user', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='passkeys', to=settings.AUTH_USER_MODEL)),
            ],
        ),
        migrations.CreateModel(
            name='PasskeyChallenge',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('challenge', models.BinaryField()),
                ('expires_at', models.DateTimeField(db_index=True)),
                ('user', models.ForeignKey(blank=True, null=True, on_delete=django.db.models.deletion.CASCADE, related_name='+', to=settings.AUTH_USER_MODEL)),
            ],
        ),
        migrations.CreateModel(
            name='PushToken',
            fields=[
                ('id', models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name='ID')),
                ('token', models.CharField(max_length=255, unique=True)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('user', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='push_tokens', to=settings.AUTH_USER_MODEL)),
            ],
        ),
        migrations.CreateModel(
            name='Street',
            fields=[
                ('id', models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name='ID')),
                ('place_id', models.UUIDField(help_text='Derived from street and town; equal in every import.')),
                ('name', models.CharField(max_length=200)),
                ('town_name', models.CharField(max_length=200)),
                ('town_key', models.CharField(max_length=120)),
                ('town_population', models.PositiveIntegerField()),
                ('region', models.CharField(blank=True, max_length=200)),
                ('country_code', models.CharField(max_length=2)),
                ('lat', models.FloatField()),
                ('lng', models.FloatField()),
                ('address_import', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, to='foodtrucks.addressimport')),
            ],
        ),
        migrations.CreateModel(
            name='Address',
            fields=[
                ('id', models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name='ID')),
                ('house_number', models.CharField(max_length=20)),
                ('house_number_key', models.CharField(max_length=120)),
                ('lat', models.FloatField()),
                ('lng', models.FloatField()),
                ('street', models.ForeignKey(db_index=False, on_delete=django.db.models.deletion.CASCADE, related_name='addresses', to='foodtrucks.street')),
            ],
        ),
        migrations.CreateModel(
            name='StreetName',
            fields=[
                ('id', models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name='ID')),
                ('key', models.CharField(db_index=True, max_length=120)),
                ('street', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='names', to='foodtrucks.street')),
            ],
        ),
        migrations.CreateModel(
            name='SyncClock',
            fields=[
                ('id', models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name='ID')),
                ('value', models.DateTimeField(default=django.utils.timezone.now)),
                ('generation', models.UUIDField(default=uuid.uuid4)),
            ],
            options={
                'constraints': [models.CheckConstraint(condition=models.Q(('id', 1)), name='sync_clock_single_row')],
            },
        ),
        migrations.CreateModel(
            name='Town',
            fields=[
                ('id', models.PositiveIntegerField(primary_key=True, serialize=False, verbose_name='GeoNames id')),
                ('name', models.CharField(max_length=200)),
                ('region', models.CharField(blank=True, max_length=200)),
                ('country_code', models.CharField(max_length=2)),
                ('lat', models.FloatField()),
                ('lng', models.FloatField()),
                ('population', models.PositiveIntegerField()),
            ],
            options={
                'indexes': [models.Index(fields=['lat', 'lng'], name='town_position')],
            },
        ),
        migrations.CreateModel(
            name='TownName',
            fields=[
                ('id', models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name='ID')),
                ('key', models.CharField(db_index=True, max_length=120)),
                ('weight', models.PositiveIntegerField(help_text='The population; x10 for the displayed name.')),
                ('town', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='names', to='foodtrucks.town')),
            ],
        ),
        migrations.CreateModel(
            name='Truck',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('updated_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('name', models.CharField(max_length=60)),
                ('slug', models.SlugField(max_length=80)),
                ('description', models.TextField(blank=True, max_length=2000)),
                ('categories', models.JSONField(default=list)),
                ('price_level', models.PositiveSmallIntegerField(blank=True, null=True)),
                ('currency', models.CharField(choices=[('EUR', 'Eur'), ('ALL', 'All'), ('BAM', 'Bam'), ('BYN', 'Byn'), ('CHF', 'Chf'), ('CZK', 'Czk'), ('DKK', 'Dkk'), ('GBP', 'Gbp'), ('HUF', 'Huf'), ('ISK', 'Isk'), ('MDL', 'Mdl'), ('MKD', 'Mkd'), ('NOK', 'Nok'), ('PLN', 'Pln'), ('RON', 'Ron'), ('RSD', 'Rsd'), ('RUB', 'Rub'), ('SEK', 'Sek'), ('TRY', 'Try'), ('UAH', 'Uah')], default='EUR', max_length=3)),
                ('payment_note', models.CharField(blank=True, max_length=200, null=True)),
                ('website', models.URLField(blank=True, null=True)),
                ('socials', models.JSONField(blank=True, default=list)),
                ('status', models.CharField(choices=[('draft', 'Draft'), ('published', 'Published'), ('hidden', 'Hidden')], default='draft', max_length=16)),
                ('deleted_at', models.DateTimeField(blank=True, null=True)),
                ('moderated_at', models.DateTimeField(blank=True, null=True)),
                ('name_key', models.TextField(editable=False)),
                ('search_key', models.TextField(editable=False)),
                ('cover', models.ForeignKey(blank=True, null=True, on_delete=django.db.models.deletion.PROTECT, related_name='+', to='foodtrucks.image')),
                ('logo', models.ForeignKey(blank=True, null=True, on_delete=django.db.models.deletion.PROTECT, related_name='+', to='foodtrucks.image')),
                ('owners', models.ManyToManyField(blank=True, related_name='trucks', to=settings.AUTH_USER_MODEL)),
            ],
        ),
        migrations.CreateModel(
            name='NewsPost',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('updated_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('body', models.TextField(max_length=1000)),
                ('published_at', models.DateTimeField(default=django.utils.timezone.now)),
                ('deleted', models.BooleanField(default=False)),
                ('image', models.ForeignKey(blank=True, null=True, on_delete=django.db.models.deletion.PROTECT, related_name='+', to='foodtrucks.image')),
                ('truck', models.ForeignKey(db_index=False, on_delete=django.db.models.deletion.CASCADE, related_name='news', to='foodtrucks.truck')),
            ],
        ),
        migrations.CreateModel(
            name='MenuItem',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('sort_index', models.PositiveSmallIntegerField(default=0)),
                ('name', models.CharField(max_length=80)),
                ('description', models.CharField(blank=True, max_length=200)),
                ('price_minor', models.PositiveIntegerField(help_text="In minor units of the truck's currency.")),
                ('dietary_tags', models.JSONField(blank=True, default=list)),
                ('allergens', models.JSONField(blank=True, default=list)),
                ('is_sold_out', models.BooleanField(default=False)),
                ('truck', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='menu', to='foodtrucks.truck')),
            ],
            options={
                'ordering': ['sort_index', 'id'],
            },
        ),
        migrations.CreateModel(
            name='Favourite',
            fields=[
                ('id', models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name='ID')),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('user', models.ForeignKey(db_index=False, on_delete=django.db.models.deletion.CASCADE, related_name='favourites', to=settings.AUTH_USER_MODEL)),
                ('truck', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='favourites', to='foodtrucks.truck')),
            ],
        ),
        migrations.CreateModel(
            name='EventParticipation',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('updated_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('state', models.CharField(choices=[('invited', 'Invited'), ('requested', 'Requested'), ('accepted', 'Accepted'), ('declined', 'Declined')], max_length=16)),
                ('declined_by', models.CharField(blank=True, choices=[('organiser', 'Organiser'), ('operator', 'Operator')], max_length=16, null=True)),
                ('requested_dates', models.JSONField(blank=True, default=list)),
                ('replaced_appearance_ids', models.JSONField(blank=True, default=list)),
                ('event', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='participations', to='foodtrucks.event')),
                ('truck', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='participations', to='foodtrucks.truck')),
            ],
        ),
        migrations.AddField(
            model_name='appearance',
            name='truck',
            field=models.ForeignKey(db_index=False, on_delete=django.db.models.deletion.CASCADE, related_name='appearances', to='foodtrucks.truck'),
        ),
        migrations.AddConstraint(
            model_name='user',
            constraint=models.UniqueConstraint(django.db.models.functions.text.Lower('email'), name='user_email_unique_ignoring_case'),
        ),
        migrations.AddConstraint(
            model_name='user',
            constraint=models.CheckConstraint(condition=models.Q(('radius_km__range', (1, 50))), name='user_radius_in_range'),
        ),
        migrations.AddConstraint(
            model_name='user',
            constraint=models.CheckConstraint(condition=models.Q(models.Q(('home_town_lat__isnull', True), ('home_town_lng__isnull', True)), models.Q(('home_town_lat__isnull', False), ('home_town_lng__isnull', False)), _connector='OR'), name='user_home_town_complete'),
        ),
        migrations.AddConstraint(
            model_name='user',
            constraint=models.CheckConstraint(condition=models.Q(models.Q(('quiet_from__isnull', True), ('quiet_to__isnull', True)), models.Q(('quiet_from__isnull', False), ('quiet_to__isnull', False)), _connector='OR'), name='user_quiet_hours_complete'),
        ),
        migrations.AddConstraint(
            model_name='user',
            constraint=models.CheckConstraint(condition=models.Q(models.Q(('alert_lat__isnull', True), ('alert_lng__isnull', True)), models.Q(('alert_lat__isnull', False), ('alert_lng__isnull', False), ('alerts_on', True)), _connector='OR'), name='user_alert_point_requires_alerts'),
        ),
        migrations.AddConstraint(
            model_name='alertlog',
            constraint=models.UniqueConstraint(fields=('user', 'appearance'), name='alert_log_unique'),
        ),
        migrations.AddIndex(
            model_name='event',
            index=models.Index(fields=['grid_cell', 'ends_at'], name='event_area'),
        ),
        migrations.AddIndex(
            model_name='event',
            index=models.Index(fields=['start_date', 'id'], name='event_calendar'),
        ),
        migrations.AddConstraint(
            model_name='event',
            constraint=models.CheckConstraint(condition=models.Q(('lat__range', (-90, 90)), ('lng__range', (-180, 180))), name='event_position_in_range'),
        ),
        migrations.AddConstraint(
            model_name='event',
            constraint=models.CheckConstraint(condition=models.Q(('status__in', ['draft', 'published', 'cancelled'])), name='event_status_valid'),
        ),
        migrations.AddConstraint(
            model_name='event',
            constraint=models.CheckConstraint(condition=models.Q(('end_date__gte', models.F('start_date'))), name='event_dates_in_order'),
        ),
        migrations.AddConstraint(
            model_name='event',
            constraint=models.CheckConstraint(condition=models.Q(models.Q(('status', 'published'), _negated=True), ('moderated_at__isnull', True), _connector='OR'), name='event_moderated_is_not_published'),
        ),
        migrations.AddConstraint(
            model_name='openinghours',
            constraint=models.UniqueConstraint(fields=('event', 'date'), name='opening_hours_unique_per_day'),
        ),
        migrations.AddConstraint(
            model_name='street',
            constraint=models.UniqueConstraint(fields=('place_id', 'address_import'), name='street_unique_in_import'),
        ),
        migrations.AddIndex(
            model_name='address',
            index=models.Index(fields=['lat', 'lng'], name='address_position'),
        ),
        migrations.AddConstraint(
            model_name='address',
            constraint=models.UniqueConstraint(fields=('street', 'house_number_key'), name='address_unique_in_street'),
        ),
        migrations.AddIndex(
            model_name='truck',
            index=models.Index(fields=['name_key', 'id'], name='truck_directory'),
        ),
        migrations.AddIndex(
            model_name='truck',
            index=models.Index(fields=['updated_at'], name='truck_changes'),
        ),
        migrations.AddConstraint(
            model_name='truck',
            constraint=models.CheckConstraint(condition=models.Q(('status__in', ['draft', 'published', 'hidden'])), name='truck_status_valid'),
        ),
        migrations.AddConstraint(
            model_name='truck',
            constraint=models.CheckConstraint(condition=models.Q(('price_level__range', (1, 3))), name='truck_price_level_in_range'),
        ),
        migrations.AddConstraint(
            model_name='truck',
            constraint=models.CheckConstraint(condition=models.Q(models.Q(('status', 'published'), _negated=True), models.Q(('deleted_at__isnull', True), ('moderated_at__isnull', True)), _connector='OR'), name='truck_removed_is_not_published'),
        ),
        migrations.AddIndex(
            model_name='newspost',
            index=models.Index(fields=['published_at', 'id'], name='news_feed'),
        ),
        migrations.AddIndex(
            model_name='newspost',
            index=models.Index(fields=['truck', 'published_at'], name='news_by_truck'),
        ),
        migrations.AddConstraint(
            model_name='favourite',
            constraint=models.UniqueConstraint(fields=('user', 'truck'), name='favourite_unique'),
        ),
        migrations.AddConstraint(
            model_name='eventparticipation',
            constraint=models.UniqueConstraint(fields=('event', 'truck'), name='participation_unique'),
        ),
        migrations.AddConstraint(
            model_name='eventparticipation',
            constraint=models.CheckConstraint(condition=models.Q(('state__in', ['invited', 'requested', 'accepted', 'declined'])), name='participation_state_valid'),
        ),
        migrations.AddIndex(
            model_name='appearance',
            index=models.Index(fields=['grid_cell', 'end', 'start', 'updated_at'], name='appearance_area'),
        ),
        migrations.AddIndex(
            model_name='appearance',
            index=models.Index(fields=['truck', 'end'], name='appearance_schedule'),
        ),
        migrations.AddIndex(
            model_name='appearance',
            index=models.Index(fields=['start'], name='appearance_start'),
        ),
        migrations.AddConstraint(
            model_name='appearance',
            constraint=models.CheckConstraint(condition=models.Q(('lat__range', (-90, 90)), ('lng__range', (-180, 180))), name='appearance_position_in_range'),
        ),
        migrations.AddConstraint(
            model_name='appearance',
            constraint=models.CheckConstraint(condition=models.Q(('end__gt', models.F('start'))), name='appearance_ends_after_start'),
        ),
        migrations.AddConstraint(
            model_name='appearance',
            constraint=models.CheckConstraint(condition=models.Q(models.Q(('cancelled_at__isnull', True), ('status', 'scheduled')), models.Q(('cancelled_at__isnull', False), ('status', 'cancelled')), _connector='OR'), name='appearance_status_matches_cancelled_at'),
        ),
    ]

{% extends "admin/base_site.html" %}

{% block bodyclass %}delete-confirmation{% endblock %}

{% block content %}
  <p>{{ consequence }}</p>
  <form method="post">
    {% csrf_token %}
    <ul>
      {% for record in records %}
        <li>{{ record }}<input type="hidden" name="_selected_action" value="{{ record.pk }}"></li>
      {% endfor %}
    </ul>
    <input type="hidden" name="action" value="{{ action_name }}">
    <input type="submit" name="is_confirmed" value="Confirm">
    <a href="{{ request.get_full_path }}" class="button cancel-link">Cancel</a>
  </form>
{% endblock %}

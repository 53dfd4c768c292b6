{% extends "admin/base_site.html" %} {% block content %}
<table>
  <thead>
    <tr><th>Plan</th><th>Users</th><th>AI credits a month</th><th>Seats</th><th>Mini-apps</th></tr>
  </thead>
  <tbody>
    {% for plan, user_count in rows %}
    <tr>
      <th>{{ plan.id }}</th>
      <td>{{ user_count }}</td>
      <td>{{ plan.monthly_ai_credits|default_if_none:"Unlimited" }}</td>
      <td>{{ plan.max_family }}</td>
      <td>{{ plan.mini_app_ids|join:", " }}</td>
    </tr>
    {% endfor %}
  </tbody>
</table>
{% endblock %}

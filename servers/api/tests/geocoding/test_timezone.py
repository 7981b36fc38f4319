def test_timezone_follows_position(user_client):
    response = user_client.post("/geocode/timezone", {"lat": 51.5072, "lng": -0.1276})

    assert response.json() == {"timezone": "Europe/London"}

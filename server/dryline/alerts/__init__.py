"""Ride alerts: the check that stores them and the delivery that pushes them."""

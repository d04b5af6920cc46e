"""The ride score and best window, as the app computes them."""
